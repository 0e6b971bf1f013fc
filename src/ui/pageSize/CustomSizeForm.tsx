import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type PageSize, type Unit, UNITS } from '../../document/pageSize';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/inputs/FieldError';
import { SegmentedControl } from '../components/inputs/SegmentedControl';
import { TextField } from '../components/inputs/TextField';
import { Text } from '../components/Text';
import { SPACING } from '../theme/tokens';
import { createCustomSizeFields, parseCustomSize, type SizeFieldName } from './customSize';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
const FIELD_LABELS: Record<SizeFieldName, string> = {
  width: 'Width',
  height: 'Height',
  dpi: 'DPI',
};

interface CustomSizeFormProps {
  initialSize: PageSize;
  submitLabel: string;
  onSubmit: (size: PageSize) => void;
}

export function CustomSizeForm({ initialSize, submitLabel, onSubmit }: CustomSizeFormProps) {
  const [unit, setUnit] = useState<Unit>(initialSize.unit);
  // Choosing another unit converts the initial values, and leaves what the user typed as it is.
  const [typedTexts, setTypedTexts] = useState<Partial<Record<SizeFieldName, string>>>({});
  // A half-typed number, such as the 1 of 1080, gets a hint instead of an error.
  const [typingFieldName, setTypingFieldName] = useState<SizeFieldName | null>(null);

  const fields = { ...createCustomSizeFields(initialSize, unit), ...typedTexts };
  const { size, errors } = parseCustomSize(fields);
  const fieldNames: SizeFieldName[] =
    unit === 'px' ? ['width', 'height'] : ['width', 'height', 'dpi'];
  const invalidFieldNames = fieldNames.filter((name) => errors[name] && name !== typingFieldName);

  function typeText(name: SizeFieldName, text: string) {
    setTypedTexts((texts) => ({ ...texts, [name]: text }));
    setTypingFieldName(name);
  }

  function submitForm() {
    setTypingFieldName(null);
    if (!size) return;
    Keyboard.dismiss();
    onSubmit(size);
  }

  return (
    <Card padded>
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <View style={styles.fields}>
        {fieldNames.map((name) => (
          <TextField
            key={name}
            label={FIELD_LABELS[name]}
            variant="number"
            value={fields[name]}
            isInvalid={invalidFieldNames.includes(name)}
            keyboardType={unit === 'px' || name === 'dpi' ? 'number-pad' : 'decimal-pad'}
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(text) => typeText(name, text)}
            onBlur={() => setTypingFieldName(null)}
            containerStyle={styles.field}
          />
        ))}
      </View>
      <View>
        {invalidFieldNames.map((name) => (
          <FieldError key={name} message={`${FIELD_LABELS[name]}: ${errors[name]}`} />
        ))}
        {invalidFieldNames.length === 0 && (
          <Text variant="caption" color="textMuted" align="center" tabular>
            {size
              ? `${size.widthPx} × ${size.heightPx} px`
              : typingFieldName && errors[typingFieldName]}
          </Text>
        )}
      </View>
      <Button label={submitLabel} onPress={submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
