import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { type TraceStore } from '../../editor/image/TraceStore';
import { Button } from '../../ui/components/Button';
import { Notice } from '../../ui/components/Notice';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { describeError } from '../../ui/describeError';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { ELEVATION, RADIUS, SPACING } from '../../ui/theme/tokens';

/** The progress of the trace, or the reason why there is no result. */
export const TraceStatus = observer(function TraceStatus({ store }: { store: TraceStore }) {
  const styles = useStyles();
  const { state, settings } = store;
  const retryAction = { label: 'Trace again', onPress: () => void store.runTrace() };

  switch (state.status) {
    case 'cropping':
    case 'traced':
      return null;
    case 'tracing':
      return (
        <View style={styles.progressCard}>
          <View style={styles.progress}>
            <Text variant="label" tabular>
              Tracing… {store.progressPercent}%
            </Text>
            <ProgressBar label="Tracing" progress={store.progressPercent / 100} />
          </View>
          <Button
            label="Stop"
            variant="secondary"
            size="compact"
            onPress={() => store.cancelTrace()}
          />
        </View>
      );
    case 'cancelled':
      return <Notice message="Tracing was stopped." action={retryAction} />;
    case 'empty': {
      const message = settings.ignoreWhite
        ? 'Turn off Ignore white, or crop to another part.'
        : 'Crop to another part, or choose another image.';
      return <Notice tone="warning" title="Nothing to trace" message={message} />;
    }
    case 'failed':
      return <Notice tone="error" {...describeError(state.error)} action={retryAction} />;
  }
});

const useStyles = createThemedStyles((colors) => ({
  progressCard: {
    ...ELEVATION.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  progress: { flex: 1, gap: SPACING.sm },
}));
