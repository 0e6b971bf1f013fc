import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { isSimulated } from './conditions';

const MAX_KEYBOARD_HEIGHT = 336;
const MAX_WINDOW_HEIGHT_RATIO = 0.45;

// A phone moves a sheet and pads a keyboard-aware form from native events, which a browser lacks.
const STYLE_SHEET = `
  [data-testid='keyboard-sticky'] { translate: 0 calc(-1 * var(--keyboard-height)); }
  [data-testid='keyboard-aware'] {
    padding-bottom: var(--keyboard-height);
    scroll-padding-bottom: var(--keyboard-height);
  }
  body::after {
    content: 'Keyboard';
    position: fixed;
    inset: auto 0 0;
    display: grid;
    place-items: center;
    height: var(--keyboard-height, 0);
    overflow: hidden;
    /* Behind an opaque element, Chromium skips the wrong part of a WebGL canvas. */
    background: #8e909afe;
    color: white;
    font: 15px sans-serif;
  }`;

const events = new EventTarget();
let keyboardHeight = 0;

/** While `keyboard` is simulated, a focused field covers the bottom of the window, as on a phone. */
export function installKeyboardSimulation(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: STYLE_SHEET }),
  );
  Object.assign(KeyboardController, {
    isVisible: () => keyboardHeight > 0,
    state: () => ({ height: keyboardHeight }),
  });
  Object.assign(KeyboardEvents, {
    addListener(name: string, listener: () => void) {
      events.addEventListener(name, listener);
      return { remove: () => events.removeEventListener(name, listener) };
    },
  });
  const scheduleUpdate = () => requestAnimationFrame(updateKeyboard);
  document.addEventListener('focusin', scheduleUpdate);
  document.addEventListener('focusout', scheduleUpdate);
  // A focused field that unmounts sends no event.
  new MutationObserver(() => keyboardHeight > 0 && scheduleUpdate()).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

function updateKeyboard(): void {
  const field = isSimulated('keyboard') ? document.querySelector(':focus:read-write') : null;
  const openHeight = Math.min(MAX_KEYBOARD_HEIGHT, innerHeight * MAX_WINDOW_HEIGHT_RATIO);
  const height = field ? Math.round(openHeight) : 0;
  if (height === keyboardHeight) return;
  keyboardHeight = height;
  document.body.style.setProperty('--keyboard-height', `${height}px`);
  events.dispatchEvent(new Event(field ? 'keyboardWillShow' : 'keyboardDidHide'));
  if (field?.closest('[data-testid=keyboard-aware]')) field.scrollIntoView({ block: 'center' });
}
