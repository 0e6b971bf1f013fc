import { router } from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Artwork } from '../../document/artwork';
import { type TraceStore } from '../../editor/image/TraceStore';
import { type Bounds } from '../../geometry/bounds';
import { getImageSize } from '../../images/rasterImage';
import { type SkImage } from '../../services/skia';
import { MAX_COLOR_COUNT, MIN_COLOR_COUNT } from '../../trace/settings';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { SegmentedField } from '../../ui/components/inputs/SegmentedField';
import { SliderField } from '../../ui/components/inputs/SliderField';
import { SwitchRow } from '../../ui/components/inputs/SwitchRow';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { useBackHandler } from '../../ui/hooks/useBackHandler';
import { READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { ComparisonView } from './ComparisonView';
import { getRectStyle } from './getRectStyle';
import { PictureView } from './PictureView';
import { StepLayout } from './StepLayout';
import { TraceStatus } from './TraceStatus';

const DETAIL_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

interface PreviewStepProps {
  store: TraceStore;
  inputImage: SkImage;
  onAccept: (artwork: Artwork) => Promise<void>;
}

export const PreviewStep = observer(function PreviewStep({
  store,
  inputImage,
  onAccept,
}: PreviewStepProps) {
  const { state, settings, visibleArtwork } = store;
  // The screen still takes taps while it slides away.
  const [isAccepted, setIsAccepted] = useState(false);
  useBackHandler(!isAccepted, () => store.returnToCrop());

  function acceptTrace() {
    if (state.status !== 'traced') return;
    setIsAccepted(true);
    void onAccept(state.artwork);
  }

  const renderWorkspace = (imageRect: Bounds) => (
    <>
      {visibleArtwork ? (
        <ComparisonView image={inputImage} artwork={visibleArtwork} imageRect={imageRect} />
      ) : (
        <View style={getRectStyle(imageRect)}>
          <PictureView content={inputImage} width={imageRect.width} height={imageRect.height} />
        </View>
      )}
      <View style={styles.status}>
        <TraceStatus store={store} />
      </View>
    </>
  );

  return (
    <>
      <ScreenHeader
        title="Trace"
        navigation="close"
        trailing={<IconButton label="Crop" icon={Crop} onPress={() => store.returnToCrop()} />}
      />
      <StepLayout
        imageSize={getImageSize(inputImage)}
        renderWorkspace={renderWorkspace}
        secondaryAction={{ label: 'Cancel', onPress: () => router.back() }}
        primaryAction={{
          label: 'Accept',
          disabled: state.status !== 'traced' || isAccepted,
          onPress: acceptTrace,
        }}
      >
        <Card divided>
          <SliderField
            label="Colors"
            value={settings.colorCount}
            min={MIN_COLOR_COUNT}
            max={MAX_COLOR_COUNT}
            onChange={(colorCount) => void store.updateSettings({ colorCount })}
          />
          <SegmentedField
            label="Detail"
            options={DETAIL_OPTIONS}
            value={settings.detail}
            onChange={(detail) => void store.updateSettings({ detail })}
          />
          <SwitchRow
            label="Ignore white"
            description="Leaves out paper and its shadows"
            value={settings.ignoreWhite}
            onChange={(ignoreWhite) => void store.updateSettings({ ignoreWhite })}
          />
        </Card>
      </StepLayout>
    </>
  );
});

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SPACING.sm,
  },
});
