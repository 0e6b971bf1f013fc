import { Asset } from 'expo-asset';
import * as NativeHaptics from 'expo-haptics';
import { AppState } from 'react-native';

import { idSchema } from '../document/id';
import { createAssetLoader } from './assetLoader';
import { BUNDLED_ASSETS } from './bundledAssets';
import { haptics } from './haptics';
import { appState, clock, generateId, uncaughtErrors } from './system';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
])('the app state %s calls a background listener %d times', (state, expectedCount) => {
  const listener = jest.fn();
  appState.addBackgroundListener(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

describe('uncaughtErrors', () => {
  const error = new Error('handler failed');
  const defaultHandler = jest.fn();

  beforeEach(() => ErrorUtils.setGlobalHandler(defaultHandler));

  test('passes only fatal errors to the listener', () => {
    const listener = jest.fn();
    uncaughtErrors.addListener(listener);

    ErrorUtils.reportError(new Error('not fatal'));
    ErrorUtils.reportFatalError(error);

    expect(listener.mock.calls).toEqual([[error]]);
  });

  test('logs a fatal error without ending the process', () => {
    uncaughtErrors.addListener(() => {});

    ErrorUtils.reportFatalError(error);

    expect(defaultHandler).toHaveBeenLastCalledWith(error, false);
  });
});

test('a cancelled timer does not fire', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 100);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

test('generates ids that the document schema accepts', () => {
  expect(idSchema.safeParse(generateId()).success).toBe(true);
});

test.each([
  ['snap', 'selectionAsync', []],
  ['longPress', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
])('the haptic event %s calls %s', (event, method, expectedArguments) => {
  haptics.playFeedback(event);

  expect(NativeHaptics[method].mock.calls).toEqual([expectedArguments]);
});

describe('assetLoader', () => {
  test('reads the local copy of a bundled asset', async () => {
    Asset.fromModule.mockReturnValue({
      downloadAsync: async () => ({ localUri: 'file:///a.ttf' }),
    });
    const readUri = jest.fn();

    await createAssetLoader(readUri).loadAsset(Object.keys(BUNDLED_ASSETS)[0]);

    expect(readUri).toHaveBeenCalledWith('file:///a.ttf');
  });

  test('rejects a path that is not bundled', async () => {
    const loading = createAssetLoader(jest.fn()).loadAsset('assets/missing.ttf');

    await expect(loading).rejects.toThrow('assetPath assets/missing.ttf is not bundled');
  });
});
