import { useCallback, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getPageCount } from '../../export/designSequence';
import { getFields } from '../../merge/fields';
import { loadMerge } from '../../merge/loadMerge';
import { Button } from '../../ui/components/Button';
import { Notice } from '../../ui/components/Notice';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Spinner } from '../../ui/components/Spinner';
import { useApp } from '../../ui/contexts/AppContext';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { useBackHandler } from '../../ui/hooks/useBackHandler';
import { ExportPreview } from '../export/ExportPreview';
import { createDefaultSettings } from '../export/exportSettings';
import { ExportView } from '../export/ExportView';
import { PreviewLayout } from '../export/PreviewLayout';
import { describeListError } from './describeListError';
import { FieldsSection } from './FieldsSection';
import { ListSection, type ListProps } from './ListSection';
import { MERGE_TITLE } from './mergeEntry';
import { UnprintableNotice } from './UnprintableNotice';

/** Previews each record beside the fields and the table, and leads on to the export. */
export function ReviewStep(props: ListProps) {
  const { list, target, onChange } = props;
  const { design } = target;
  const { sessions, textEngine } = useApp();
  const [requestedPageIndex, setPageIndex] = useState(0);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const result = useAsyncValue(
    useCallback(() => loadMerge(design, list, textEngine), [design, list, textEngine]),
  );
  const closeExport = () => setIsExportOpen(false);
  useBackHandler(isExportOpen, closeExport);

  const merge = result.status === 'loaded' ? result.value : null;
  const sequence = merge?.sequence;
  const pageIndex = sequence ? Math.min(requestedPageIndex, getPageCount(sequence) - 1) : 0;
  const recordProps = {
    recordIndex: Math.floor(pageIndex / design.pages.length),
    onSelectRecord: (index: number) => setPageIndex(index * design.pages.length),
  };

  function openExport() {
    void sessions.flushChanges();
    setIsExportOpen(true);
  }

  if (sequence && isExportOpen) {
    const settings = createDefaultSettings(sequence, pageIndex);
    return (
      <ExportView
        sequence={sequence}
        designState={null}
        initialSettings={{ ...settings, format: 'pdf', includesAllPages: true }}
        onBack={closeExport}
      />
    );
  }

  const renderPreview = (style: StyleProp<ViewStyle>) =>
    sequence ? (
      <ExportPreview
        sequence={sequence}
        settings={createDefaultSettings(sequence, pageIndex)}
        onChange={(changes) => setPageIndex(changes.pageIndex ?? pageIndex)}
        style={style}
      />
    ) : (
      <View style={[style, styles.placeholder]}>
        {result.status === 'failed' ? (
          <Notice tone="error" {...describeListError(result.error)} />
        ) : (
          <Spinner label="Drawing the preview" />
        )}
      </View>
    );

  return (
    <Screen>
      <ScreenHeader title={MERGE_TITLE} navigation="close" />
      <PreviewLayout
        isPreviewPinned
        renderPreview={renderPreview}
        actions={
          <Button
            label={getExportLabel(sequence?.designCount ?? 0)}
            disabled={!sequence || getFields(design, list.columnIndexByNodeId).length === 0}
            style={styles.action}
            onPress={openExport}
          />
        }
      >
        <UnprintableNotice values={merge?.unprintableValues ?? []} {...recordProps} />
        <FieldsSection list={list} target={target} onChange={onChange} />
        <ListSection {...props} {...recordProps} />
      </PreviewLayout>
    </Screen>
  );
}

function getExportLabel(designCount: number): string {
  return designCount > 1 ? `Export ${designCount.toLocaleString('en-US')} copies` : 'Export';
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center' },
  action: { flex: 1 },
});
