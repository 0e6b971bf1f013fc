import { StyleSheet, View } from 'react-native';

import { type RasterFormat } from '../../../export/raster/encodeImage';
import { findExceededLimit, RASTER_SCALES } from '../../../export/raster/rasterSize';
import { Card } from '../../../ui/components/Card';
import { SegmentedControl } from '../../../ui/components/inputs/SegmentedControl';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { getAllowedScale, type SettingsProps } from '../exportSettings';
import { describeDisabledScales, formatScaledSize } from '../scaleText';
import { InfoNote } from './InfoNote';

const MIN_QUALITY = 10;
const MAX_QUALITY = 100;

export function RasterOptions({
  sequence,
  settings,
  onChange,
  format,
}: SettingsProps & { format: RasterFormat }) {
  const pageSize = sequence.getDesign(0);
  const allowedScale = getAllowedScale(pageSize, settings.scale, format);
  const disabledReason = describeDisabledScales(pageSize, format);
  const scaleOptions = RASTER_SCALES.map((scale) => ({
    value: scale,
    label: `${scale}×`,
    disabled: findExceededLimit(pageSize, scale, format) !== null,
  }));

  return (
    <>
      <Card padded>
        <View style={styles.heading}>
          <Text>Scale</Text>
          <Text variant="caption" color="textMuted" tabular>
            {formatScaledSize(pageSize, allowedScale)}
          </Text>
        </View>
        <SegmentedControl
          label="Scale"
          options={scaleOptions}
          value={allowedScale}
          onChange={(scale) => onChange({ scale })}
        />
        {disabledReason !== null && <InfoNote>{disabledReason}</InfoNote>}
      </Card>
      <Card divided>
        {format === 'jpg' ? (
          <SliderField
            label="Quality"
            min={MIN_QUALITY}
            max={MAX_QUALITY}
            value={settings.quality}
            onChange={(quality) => onChange({ quality })}
          />
        ) : (
          <SwitchRow
            label="Transparent background"
            value={settings.isTransparent}
            onChange={(isTransparent) => onChange({ isTransparent })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});
