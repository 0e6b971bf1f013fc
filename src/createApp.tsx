import { ExpoRoot } from 'expo-router';
import { type ComponentType } from 'react';

import { type Services } from './services/services';
import { ServicesContext } from './ui/contexts/ServicesContext';

/** Returns the root component, which reaches the device only through `services`. */
export function createApp(services: Services): ComponentType {
  const routes = require.context('./app');
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
