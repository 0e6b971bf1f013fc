import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createApp } from '../src/createApp';
import { browserServices } from './services/browserServices';
import { isSimulated, simulation } from './simulations/conditions';
import { installKeyboardSimulation } from './simulations/keyboard';
import { simulateLargeText } from './simulations/largeText';
import { storeManyDesigns } from './simulations/manyDesigns';

// A sheet finds the focused field with this method, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
Object.assign(window, { simulation });

// When a long press ends, the browser clicks the backdrop of the menu that the press has opened.
window.addEventListener('touchend', (event) => {
  const touch = event.changedTouches[0];
  const element = touch && document.elementFromPoint(touch.clientX, touch.clientY);
  const isNewBackdrop = element !== event.target && element?.matches('[data-testid=backdrop]');
  if (isNewBackdrop && event.cancelable) event.preventDefault();
});

// A browser follows a tap with mouse events, which would take the focus from a field that a tap on
// the canvas has just opened.
window.addEventListener('touchend', (event) => {
  const { target } = event;
  const isOnCanvas = target instanceof Element && target.closest('[data-testid=editor-canvas]');
  if (isOnCanvas && event.cancelable) event.preventDefault();
});

async function launchApp(): Promise<void> {
  installKeyboardSimulation();
  if (isSimulated('largeText')) simulateLargeText();
  if (isSimulated('manyDesigns')) await storeManyDesigns(browserServices);
  registerRootComponent(createApp(browserServices));
}

void launchApp();
