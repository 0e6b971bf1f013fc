import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { type DesignId, type PageId } from '../../document/design';
import { createSingleDesignSequence } from '../../export/designSequence';
import { DesignLoadingScreen } from '../../ui/components/DesignLoadingScreen';
import { useApp } from '../../ui/contexts/AppContext';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { createDefaultSettings } from './exportSettings';
import { ExportView } from './ExportView';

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
  return <DesignLoadingScreen title="Export" navigation="close" state={source} />;
}
