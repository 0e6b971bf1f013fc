import { dequal } from 'dequal';
import { observer } from 'mobx-react-lite';

import { FULL_CROP_RECT } from '../../document/photo';
import { type TraceStore } from '../../editor/image/TraceStore';
import { getImageSize } from '../../images/rasterImage';
import { Button } from '../../ui/components/Button';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Text } from '../../ui/components/Text';
import { useRetryableTask } from '../../ui/hooks/useRetryableTask';
import { CropBox } from './CropBox';
import { StepLayout } from './StepLayout';

interface CropStepProps {
  store: TraceStore;
  onChangeImage: () => void;
}

export const CropStep = observer(function CropStep({ store, onChangeImage }: CropStepProps) {
  const { overviewImage, cropRect } = store;
  const runTask = useRetryableTask();
  const resetButton = (
    <Button
      label="Reset"
      variant="ghost"
      size="compact"
      disabled={dequal(cropRect, FULL_CROP_RECT)}
      onPress={() => store.setCropRect(FULL_CROP_RECT)}
    />
  );
  return (
    <>
      <ScreenHeader title="Crop" navigation="close" trailing={resetButton} />
      <StepLayout
        imageSize={getImageSize(overviewImage)}
        renderWorkspace={(imageRect) => (
          <CropBox
            image={overviewImage}
            imageRect={imageRect}
            cropRect={cropRect}
            onChange={(rect) => store.setCropRect(rect)}
          />
        )}
        secondaryAction={{ label: 'Change image', onPress: onChangeImage }}
        primaryAction={{ label: 'Next', onPress: () => void runTask(() => store.confirmCrop()) }}
      >
        <Text variant="caption" color="textMuted" align="center">
          Drag the edges around the part to trace.
        </Text>
      </StepLayout>
    </>
  );
});
