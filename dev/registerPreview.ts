import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createApp } from '../src/createApp';
import { browserServices } from './services/browserServices';
import { simulation } from './simulation';

// BottomSheetTextInput calls this method on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
Object.assign(window, { simulation });

registerRootComponent(createApp(browserServices));
