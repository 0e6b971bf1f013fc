import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, type TextInputProps } from 'react-native';

import { type QrContent } from '../../../document/qrContent';
import { parseQrInput, type QrInput } from '../../../editor/qr/parseQrInput';
import { Button } from '../../../ui/components/Button';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { TextField } from '../../../ui/components/inputs/TextField';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { useToast } from '../../../ui/overlays/useToast';

type QrKind = QrContent['kind'];

const EMPTY_FIELDS = { value: '', password: '', isHidden: false };

const KIND_OPTIONS = [
  { value: 'link', label: 'Link' },
  { value: 'text', label: 'Text' },
  { value: 'phone', label: 'Phone' },
  { value: 'email', label: 'Email' },
  { value: 'wifi', label: 'Wi-Fi' },
] as const;

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const VALUE_FIELD_PROPS: Record<QrKind, TextInputProps & { label: string }> = {
  link: {
    ...VERBATIM_INPUT_PROPS,
    label: 'Web address',
    placeholder: 'example.com/menu',
    inputMode: 'url',
  },
  text: { label: 'Message', placeholder: 'Shown to whoever scans the code', multiline: true },
  phone: { label: 'Phone number', placeholder: '+1 202 555 0142', inputMode: 'tel' },
  email: {
    ...VERBATIM_INPUT_PROPS,
    label: 'Email address',
    placeholder: 'hello@example.com',
    inputMode: 'email',
  },
  wifi: { ...VERBATIM_INPUT_PROPS, label: 'Network name', placeholder: 'As it appears on a phone' },
};

interface QrFormProps {
  initialContent?: QrContent;
  submitLabel: string;
  /** Called when the form closes with valid edits, however it is closed. */
  onSubmit: (content: QrContent) => void;
}

export function QrForm({ initialContent, submitLabel, onSubmit }: QrFormProps) {
  const { panels } = useEditor();
  const toast = useToast();
  const [kind, setKind] = useState(initialContent?.kind ?? 'link');
  const [editedInputs, setEditedInputs] = useState<Partial<Record<QrKind, QrInput>>>({});
  const [showsError, setShowsError] = useState(false);

  const storedFields = initialContent?.kind === kind ? initialContent : { kind };
  const input = editedInputs[kind] ?? { ...EMPTY_FIELDS, ...storedFields };
  const { content, error } = parseQrInput(input);
  const getFieldError = (field: keyof QrInput) =>
    showsError && error?.field === field ? error.message : null;
  const updateInput = (fields: Partial<QrInput>) =>
    setEditedInputs({ ...editedInputs, [kind]: { ...input, ...fields } });

  // The panel's Done button and a tap on the page also close the form, and must not lose its text.
  const submitEdits = useStableCallback(() => {
    if (!editedInputs[kind]?.value) return;
    if (content) onSubmit(content);
    else toast.showToast({ message: `QR code not saved. ${error.message}` });
  });
  useEffect(() => submitEdits, [submitEdits]);

  function closeIfValid() {
    if (error) return setShowsError(true);
    Keyboard.dismiss();
    panels.closePanel();
  }

  function changeKind(newKind: QrKind) {
    setKind(newKind);
    setShowsError(false);
  }

  return (
    <>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <TextField
        key={kind}
        {...VALUE_FIELD_PROPS[kind]}
        value={input.value}
        style={styles.input}
        error={getFieldError('value')}
        onChangeText={(value) => updateInput({ value })}
        onSubmitEditing={kind === 'link' || kind === 'email' ? closeIfValid : undefined}
      />
      {kind === 'wifi' && (
        <>
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label="Password"
            placeholder="Leave empty for an open network"
            value={input.password}
            error={getFieldError('password')}
            onChangeText={(password) => updateInput({ password })}
            onSubmitEditing={closeIfValid}
          />
          <SwitchRow
            label="Hidden network"
            value={input.isHidden}
            onChange={(isHidden) => updateInput({ isHidden })}
          />
        </>
      )}
      <Button label={submitLabel} onPress={closeIfValid} />
    </>
  );
}

// A long message scrolls inside its field, so that the error beneath it stays in view.
const styles = StyleSheet.create({ input: { maxHeight: 80 } });
