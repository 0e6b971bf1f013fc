import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { getPixelsPerUnit, type Unit } from '../../../document/pageSize';
import { MAX_FRAME_LENGTH_PX } from '../../../editor/frame/resizeLimits';
import { NumberField } from '../../../ui/components/inputs/NumberField';
import { convertPixelRange } from '../../../ui/components/inputs/parseNumber';
import { useEditor } from '../../../ui/contexts/EditorContext';

const DECIMAL_COUNTS: Record<Unit, number> = { px: 1, mm: 1, in: 3 };

interface LengthFieldProps {
  label: string;
  lengthPx: number;
  minPx?: number;
  disabled?: boolean;
  onChange: (lengthPx: number) => void;
}

/** A coordinate or a length, typed in the design's unit. */
export const LengthField = observer(function LengthField({
  label,
  lengthPx,
  minPx = -MAX_FRAME_LENGTH_PX,
  disabled,
  onChange,
}: LengthFieldProps) {
  const { design } = useEditor().document;
  const pixelsPerUnit = getPixelsPerUnit(design);
  const range = { minPx, maxPx: MAX_FRAME_LENGTH_PX };
  return (
    <NumberField
      label={label}
      value={lengthPx / pixelsPerUnit}
      {...convertPixelRange(range, pixelsPerUnit, DECIMAL_COUNTS[design.unit])}
      unit={design.unit}
      disabled={disabled}
      onChange={(length) => onChange(length * pixelsPerUnit)}
      style={styles.field}
    />
  );
});

const styles = StyleSheet.create({
  field: { flex: 1 },
});
