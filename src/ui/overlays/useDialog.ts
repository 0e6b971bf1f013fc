import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { type ButtonVariant } from '../components/Button';
import { type DialogInput } from './Dialog';
import { useOverlayStore } from './OverlayContext';
import { type OverlayStore } from './OverlayStore';

interface MessageOptions {
  title: string;
  message?: string;
}

interface ChoiceOptions<Value> extends MessageOptions {
  /** The first action is the main one, unless variants say otherwise. */
  actions: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface ConfirmationOptions extends MessageOptions {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface PromptOptions extends MessageOptions, DialogInput {
  confirmLabel: string;
}

export interface Dialogs {
  /** Resolves to null when the user cancels. */
  chooseAction<const Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  confirmAction(options: ConfirmationOptions): Promise<boolean>;
  showMessage(options: MessageOptions): Promise<void>;
  /** Resolves to the trimmed text, or to null when the user cancels. */
  promptText(options: PromptOptions): Promise<string | null>;
}

export function useDialog(): Dialogs {
  const store = useOverlayStore();
  return useMemo(() => createDialogs(store), [store]);
}

function createDialogs(store: OverlayStore): Dialogs {
  function chooseAction<Value>({ actions, ...content }: ChoiceOptions<Value>) {
    Keyboard.dismiss();
    return new Promise<Value | null>((resolve) => {
      const buttons = actions.map(({ value, label, variant }, index) => ({
        label,
        variant: variant ?? (index === 0 ? 'primary' : 'secondary'),
        onPress: () => resolve(value),
      }));
      store.showDialog({ ...content, buttons, onCancel: () => resolve(null) });
    });
  }

  return {
    chooseAction,
    async confirmAction({ confirmLabel, isDestructive, ...content }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const actions = [{ value: true, label: confirmLabel, variant }] as const;
      return (await chooseAction({ ...content, actions })) ?? false;
    },
    async showMessage(content) {
      await chooseAction({ ...content, actions: [], cancelLabel: 'OK' });
    },
    promptText({ title, message, confirmLabel, ...input }) {
      return new Promise((resolve) => {
        const buttons = [{ label: confirmLabel, variant: 'primary', onPress: resolve }] as const;
        store.showDialog({ title, message, input, buttons, onCancel: () => resolve(null) });
      });
    },
  };
}
