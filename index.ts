import '@expo/metro-runtime';
import './src/device/installTextDecoder';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from './src/createApp';
import { deviceServices } from './src/device/deviceServices';

// The root layout hides the splash screen when it has something to show.
void preventAutoHideAsync();

registerRootComponent(createApp(deviceServices));
