export { RootLayout as default } from '../screens/launch/RootLayout';

// Keeps Home under a screen that a link opens directly.
export const unstable_settings = { anchor: 'index' };
