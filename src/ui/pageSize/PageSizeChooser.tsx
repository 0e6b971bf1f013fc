import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDimensions, SIZE_PRESETS, type SizePreset } from '../../catalog/sizePresets';
import { createPageSize, type PageSize, type PageSizeInput } from '../../document/pageSize';
import { SegmentedControl } from '../components/inputs/SegmentedControl';
import { Section } from '../components/Section';
import { TileGrid } from '../components/TileGrid';
import { SPACING } from '../theme/tokens';
import { CustomSizeForm } from './CustomSizeForm';
import { PresetTile } from './PresetTile';

const ORIENTATION_OPTIONS = [
  { value: 'portrait', label: 'Portrait', icon: RectangleVertical },
  { value: 'landscape', label: 'Landscape', icon: RectangleHorizontal },
] as const;

type Orientation = (typeof ORIENTATION_OPTIONS)[number]['value'];

const PRESETS: readonly SizePreset[] = Object.values(SIZE_PRESETS);
const SCREEN_PRESETS = PRESETS.filter(({ unit }) => unit === 'px');
const PRINT_PRESETS = PRESETS.filter(({ unit }) => unit !== 'px');

interface PageSizeChooserProps {
  /** Is marked among the presets, and fills the custom form. */
  currentSize?: PageSize;
  /** The label of the custom form's button. */
  submitLabel: string;
  /** `presetName`, such as "Poster", is null for a custom size. */
  onChoose: (size: PageSize, presetName: string | null) => void;
}

/** The size presets and the custom size form. The caller provides the scroll view. */
export function PageSizeChooser({ currentSize, submitLabel, onChoose }: PageSizeChooserProps) {
  // Until one is chosen, each preset has its usual orientation: landscape for a business card.
  const [orientation, setOrientation] = useState<Orientation | null>(
    currentSize && currentSize.unit !== 'px' ? getOrientation(currentSize) : null,
  );

  function renderTile(preset: SizePreset) {
    return (
      <PresetTile
        key={formatDimensions(preset)}
        preset={preset}
        direction={preset.unit === 'px' ? 'row' : 'column'}
        selected={currentSize !== undefined && hasSameDimensions(preset, currentSize)}
        onPress={() => onChoose(createPageSize(preset), preset.name)}
      />
    );
  }

  return (
    <View style={styles.chooser}>
      <Section title="Screen">
        <TileGrid columnCount={2}>{SCREEN_PRESETS.map(renderTile)}</TileGrid>
      </Section>
      <Section
        title="Print"
        trailing={
          <SegmentedControl
            label="Orientation"
            options={ORIENTATION_OPTIONS}
            value={orientation ?? 'portrait'}
            onChange={setOrientation}
            style={styles.orientation}
          />
        }
      >
        <TileGrid columnCount={3}>
          {PRINT_PRESETS.map((preset) => renderTile(orientPreset(preset, orientation)))}
        </TileGrid>
      </Section>
      <Section title="Custom size">
        <CustomSizeForm
          key={currentSize && formatDimensions(currentSize)}
          initialSize={currentSize ?? createPageSize(SIZE_PRESETS.flyerA4)}
          submitLabel={submitLabel}
          onSubmit={(size) => onChoose(size, null)}
        />
      </Section>
    </View>
  );
}

function getOrientation({ width, height }: PageSizeInput): Orientation {
  return width > height ? 'landscape' : 'portrait';
}

function orientPreset(preset: SizePreset, orientation: Orientation | null): SizePreset {
  if (orientation === null || orientation === getOrientation(preset)) return preset;
  return { ...preset, width: preset.height, height: preset.width };
}

function hasSameDimensions(first: PageSizeInput, second: PageSizeInput): boolean {
  return formatDimensions(first) === formatDimensions(second);
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.lg },
  orientation: { width: 96 },
});
