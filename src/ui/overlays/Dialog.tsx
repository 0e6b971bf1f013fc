import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button, type ButtonVariant } from '../components/Button';
import { TextField } from '../components/inputs/TextField';
import { Text } from '../components/Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { ModalLayer } from './ModalLayer';
import { useAnnouncement } from './useAnnouncement';

export interface DialogInput {
  label: string;
  initialValue?: string;
  /** Returns the error to show for the trimmed text, or null when it is valid. */
  validate?: (text: string) => string | null;
}

interface DialogButton {
  label: string;
  variant: ButtonVariant;
  onPress: (text: string) => void;
}

export interface DialogRequest {
  title: string;
  message?: string;
  input?: DialogInput;
  buttons: readonly DialogButton[];
  cancelLabel?: string;
  onCancel: () => void;
}

export function Dialog({ request, onClose }: { request: DialogRequest; onClose: () => void }) {
  const { title, message, input, buttons, cancelLabel = 'Cancel' } = request;
  const styles = useStyles();
  const { isShort, insets } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? input?.initialValue ?? '';
  const error = input?.validate?.(text.trim()) ?? null;
  useAnnouncement(title);

  function cancelDialog() {
    onClose();
    request.onCancel();
  }

  function submitDialog(button: DialogButton | undefined) {
    if (error !== null) return;
    onClose();
    button?.onPress(text.trim());
  }

  return (
    <ModalLayer
      isDimmed
      onDismiss={cancelDialog}
      // A stray tap beside the dialog must not discard typed text.
      onBackdropPress={typedText === null ? cancelDialog : Keyboard.dismiss}
    >
      <View
        style={[
          styles.area,
          { marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) },
        ]}
      >
        <View role="dialog" style={styles.dialog}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={[styles.content, isShort && styles.compactContent]}
          >
            <View style={styles.stack}>
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
              {message !== undefined && <Text color="textMuted">{message}</Text>}
            </View>
            {input && (
              <TextField
                label={input.label}
                value={text}
                error={typedText === null ? null : error}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                submitBehavior="submit"
                onChangeText={setTypedText}
                onSubmitEditing={() => submitDialog(buttons[0])}
              />
            )}
            <View style={input ? styles.buttonRow : styles.stack}>
              {buttons.map((button) => (
                <Button
                  key={button.label}
                  label={button.label}
                  variant={button.variant}
                  disabled={error !== null}
                  onPress={() => submitDialog(button)}
                  style={input && styles.rowButton}
                />
              ))}
              <Button
                label={cancelLabel}
                variant={buttons.length > 1 ? 'ghost' : 'secondary'}
                onPress={cancelDialog}
                style={input && styles.rowButton}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...ELEVATION.high,
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  compactContent: { gap: SPACING.sm, padding: SPACING.lg },
  stack: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse', gap: SPACING.sm },
  rowButton: { flex: 1 },
}));
