import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { type DesignId } from '../../document/design';
import { type NodeId } from '../../document/node';
import { getTextNodes } from '../../merge/fields';
import { type ListText } from '../../merge/list/listText';
import { type ImportedList } from '../../merge/mergeLists';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { useApp } from '../../ui/contexts/AppContext';
import { ListStep } from './ListStep';
import { MERGE_TITLE } from './mergeEntry';
import { ReviewStep } from './ReviewStep';

export const MergeScreen = observer(function MergeScreen() {
  const { designId, nodeId } = useLocalSearchParams<{ designId: DesignId; nodeId?: NodeId }>();
  const session = useApp().sessions.getSession(designId);
  const [isEditingList, setIsEditingList] = useState(false);
  const [source, setSource] = useState<ListText | null>(null);
  if (!session) return <Redirect href="/" />;

  const { design, mergeList: list } = session.state;
  const target = { design, selectedNodeId: nodeId };
  const applyImport = (imported: ImportedList) => {
    session.setMergeList(imported.list);
    setSource(imported.source);
    setIsEditingList(false);
  };

  if (!list && getTextNodes(design).length === 0) return <NoTextState />;
  if (!list || isEditingList) {
    return (
      <ListStep
        list={list}
        target={target}
        onImport={applyImport}
        onCancelEdit={() => setIsEditingList(false)}
      />
    );
  }
  return (
    <ReviewStep
      list={list}
      source={source}
      target={target}
      onChange={(changedList) => session.setMergeList(changedList)}
      onImport={applyImport}
      onEdit={() => setIsEditingList(true)}
    />
  );
});

function NoTextState() {
  return (
    <Screen>
      <ScreenHeader title={MERGE_TITLE} navigation="close" />
      <EmptyState
        icon={Type}
        title="Add some text first"
        message="Put a text where the name should go. Each copy then gets a name from your list."
      >
        <Button label="Back to the design" onPress={() => router.back()} />
      </EmptyState>
    </Screen>
  );
}
