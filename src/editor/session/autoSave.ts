import { reaction } from 'mobx';

import { type Services } from '../../services/services';
import { type SettingsRecord } from '../../storage/records/settings';
import { type DesignSaver } from './DesignSaver';

const MILLISECONDS_PER_SECOND = 1000;

/**
 * Saves one interval after the first unsaved edit, and flushes when the app goes to the background.
 * Returns the function that stops both.
 */
export function startAutoSave(
  saver: DesignSaver,
  settings: SettingsRecord,
  { clock, appState }: Pick<Services, 'clock' | 'appState'>,
): () => void {
  let cancelTimer: (() => void) | null = null;

  // The timer repeats until nothing needs saving, which covers a failed save and an edit during one.
  const startInterval = (intervalSeconds: number) => {
    cancelTimer = clock.startTimer(() => {
      startInterval(intervalSeconds);
      void saver.saveChanges();
    }, intervalSeconds * MILLISECONDS_PER_SECOND);
  };

  // Further edits leave the observed value unchanged, so they do not restart the timer.
  const stopReaction = reaction(
    () => (settings.value.autoSave && saver.needsSave ? settings.value.autoSaveSeconds : null),
    (intervalSeconds) => {
      cancelTimer?.();
      if (intervalSeconds !== null) startInterval(intervalSeconds);
    },
    { fireImmediately: true },
  );
  const removeBackgroundListener = appState.addBackgroundListener(() => void saver.flushChanges());

  return () => {
    stopReaction();
    removeBackgroundListener();
    cancelTimer?.();
  };
}
