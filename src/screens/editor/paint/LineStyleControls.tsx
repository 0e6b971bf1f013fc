import { type Stroke } from '../../../document/paint';
import { SegmentedField } from '../../../ui/components/inputs/SegmentedField';

/** A dot is a dash of length zero, which only a round cap makes visible and round. */
const DASH_STYLES = {
  line: { dashPattern: null },
  dashed: { dashPattern: [3, 2] },
  dotted: { dashPattern: [0, 2], lineCap: 'round' },
} satisfies Record<string, Partial<Stroke>>;

const DASH_OPTIONS = [
  { value: 'line', label: 'Line' },
  { value: 'dashed', label: 'Dashed' },
  { value: 'dotted', label: 'Dotted' },
] as const;

const CAP_OPTIONS = [
  { value: 'butt', label: 'Flat' },
  { value: 'round', label: 'Round' },
  { value: 'square', label: 'Square' },
] as const;

const JOIN_OPTIONS = [
  { value: 'miter', label: 'Sharp' },
  { value: 'round', label: 'Rounded' },
  { value: 'bevel', label: 'Bevel' },
] as const;

interface LineStyleControlsProps {
  stroke: Stroke;
  onChange: (fields: Partial<Stroke>) => void;
}

export function LineStyleControls({ stroke, onChange }: LineStyleControlsProps) {
  const dashStyle = getDashStyle(stroke);
  return (
    <>
      <SegmentedField
        label="Style"
        options={DASH_OPTIONS}
        value={dashStyle}
        onChange={(style) => onChange(DASH_STYLES[style])}
      />
      <SegmentedField
        label="Ends"
        options={CAP_OPTIONS}
        value={stroke.lineCap}
        disabled={dashStyle === 'dotted'}
        onChange={(lineCap) => onChange({ lineCap })}
      />
      <SegmentedField
        label="Corners"
        options={JOIN_OPTIONS}
        value={stroke.lineJoin}
        onChange={(lineJoin) => onChange({ lineJoin })}
      />
    </>
  );
}

function getDashStyle({ dashPattern }: Stroke): keyof typeof DASH_STYLES {
  if (!dashPattern) return 'line';
  return dashPattern[0] === 0 ? 'dotted' : 'dashed';
}
