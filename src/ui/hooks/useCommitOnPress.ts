import { useEffect } from 'react';

// On a phone a field keeps the focus when a button is pressed. Without this, the button would act on
// the value from before the user typed.

const commitCallbacks = new Set<() => void>();

/** Calls `commitText` whenever a press on any `Touchable` begins. */
export function useCommitOnPress(commitText: () => void): void {
  useEffect(() => {
    commitCallbacks.add(commitText);
    return () => void commitCallbacks.delete(commitText);
  }, [commitText]);
}

export function commitTypedText(): void {
  for (const commitText of commitCallbacks) commitText();
}
