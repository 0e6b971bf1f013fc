import { GRADIENT_PRESETS } from '../../../catalog/palettes';
import { type GradientPaint } from '../../../document/paint';
import { PaintDot } from '../color/PaintPreview';
import { Swatch, SWATCH_SIZE } from '../color/Swatch';

interface GradientPresetsProps {
  paint: GradientPaint;
  onSelect: (paint: GradientPaint) => void;
}

/** Each swatch replaces the stops of `paint` and keeps its kind and angle. */
export function GradientPresets({ paint, onSelect }: GradientPresetsProps) {
  return GRADIENT_PRESETS.map(({ name, colors }) => {
    const stops = colors.map((color, index) => ({
      color,
      alpha: 1,
      offset: index / (colors.length - 1),
    }));
    return (
      <Swatch key={name} label={`${name} gradient`} onPress={() => onSelect({ ...paint, stops })}>
        <PaintDot paint={{ ...paint, stops }} size={SWATCH_SIZE} />
      </Swatch>
    );
  });
}
