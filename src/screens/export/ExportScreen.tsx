import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useCallback } from 'react';

import { type DesignId, type PageId } from '../../document/design';
import { createSingleDesignSequence } from '../../export/designSequence';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Spinner } from '../../ui/components/Spinner';
import { useApp } from '../../ui/contexts/AppContext';
import { describeError } from '../../ui/describeError';
import { createDefaultSettings } from './exportSettings';
import { ExportView } from './ExportView';
import { useAsyncValue } from '../../ui/useAsyncValue';

export function ExportScreen() {
  const { sessions } = useApp();
  const { designId, pageId = '' } = useLocalSearchParams<{ designId: DesignId; pageId?: PageId }>();
  const loadSource = useCallback(async () => {
    const designState = await sessions.loadCurrentState(designId);
    const sequence = createSingleDesignSequence(designState.design);
    const pageIndex = Math.max(0, sequence.pageIds.indexOf(pageId));
    return { designState, sequence, initialSettings: createDefaultSettings(sequence, pageIndex) };
  }, [sessions, designId, pageId]);
  const source = useAsyncValue(loadSource);

  if (source.status === 'loaded') {
    return <ExportView key={source.value.designState.design.id} {...source.value} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Export" navigation="close" />
      {source.status === 'loading' ? (
        <Spinner label="Opening design" />
      ) : (
        <EmptyState icon={FileQuestionMark} {...describeError(source.error)}>
          <Button label="Back to designs" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
