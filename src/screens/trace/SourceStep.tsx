import { ScrollView, StyleSheet, View } from 'react-native';

import { type ExternalFile } from '../../services/services';
import { Card } from '../../ui/components/Card';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Spinner } from '../../ui/components/Spinner';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { ImageSourceChooser } from '../editor/image/ImageSourceChooser';
import { TraceIllustration } from './TraceIllustration';

/** A shorter window has room only for the text and the buttons. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface SourceStepProps {
  isLoading: boolean;
  onPick: (file: ExternalFile) => Promise<void>;
}

export function SourceStep({ isLoading, onPick }: SourceStepProps) {
  const { height, fontScale } = useLayout();
  const columnStyle = useReadableColumn();
  return (
    <>
      <ScreenHeader title="Trace" navigation="close" />
      {isLoading ? (
        <Spinner label="Opening photo" />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[columnStyle, styles.content]}
        >
          <View style={styles.introduction}>
            {height >= MIN_ILLUSTRATED_HEIGHT * fontScale && <TraceIllustration />}
            <Text role="heading" variant="subtitle" align="center">
              Turn a picture into shapes
            </Text>
            <Text color="textMuted" align="center" style={styles.message}>
              Recolor and reshape every part. Logos, drawings and handwriting work best.
            </Text>
          </View>
          <Card padded>
            <ImageSourceChooser checksAccessOnMount onPick={onPick} />
          </Card>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  introduction: { alignItems: 'center', gap: SPACING.sm },
  message: { maxWidth: 320 },
});
