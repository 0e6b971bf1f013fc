import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type MergeList } from '../../document/mergeList';
import { formatListText } from '../../merge/list/listText';
import { readListFile } from '../../merge/list/readListFile';
import {
  importList,
  reviseList,
  type ImportedList,
  type MergeTarget,
} from '../../merge/mergeLists';
import { Button } from '../../ui/components/Button';
import { TextField } from '../../ui/components/inputs/TextField';
import { Notice } from '../../ui/components/Notice';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { useApp } from '../../ui/contexts/AppContext';
import { type ErrorDescription } from '../../ui/describeError';
import { useBackHandler } from '../../ui/hooks/useBackHandler';
import { useExclusiveTask } from '../../ui/hooks/useExclusiveTask';
import { useKeyboardHeight } from '../../ui/hooks/useKeyboardHeight';
import { SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { describeListError } from './describeListError';
import { ListIntroduction } from './ListIntroduction';
import { MERGE_TITLE } from './mergeEntry';
import { useDiscardGuard } from './useDiscardGuard';

/** With less height above the keyboard, the text field needs it all. */
const MIN_INTRODUCTION_HEIGHT = 600;
const MIN_ACTIONS_HEIGHT = 280;

interface ListStepProps {
  /** The list that is being edited. */
  list: MergeList | null;
  target: MergeTarget;
  onImport: (imported: ImportedList) => void;
  onCancelEdit: () => void;
}

/** Takes a list as typed or pasted text, or as a file. */
export function ListStep({ list, target, onImport, onCancelEdit }: ListStepProps) {
  const { filePicker } = useApp().services;
  const { height, fontScale, insets } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const columnStyle = useReadableColumn();
  const { runningId, runTask } = useExclusiveTask();
  const [initialText] = useState(() => (list ? formatListText(list.rows).text : ''));
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<ErrorDescription | null>(null);
  const confirmDiscard = useDiscardGuard(text.trim() !== initialText.trim());
  const uncoveredHeight = height - keyboardHeight;
  const hasActionRow = uncoveredHeight >= MIN_ACTIONS_HEIGHT;
  const continueAction = { label: 'Continue', disabled: text.trim() === '', onPress: submitText };
  const paddingBottom = Math.max(insets.bottom, keyboardHeight + SPACING.md);

  async function cancelEdit() {
    if (await confirmDiscard()) onCancelEdit();
  }
  useBackHandler(list !== null, cancelEdit);

  function submitText() {
    Keyboard.dismiss();
    try {
      onImport(list ? reviseList(list, text, target) : importList(text, target));
    } catch (cause) {
      setError(describeListError(cause));
    }
  }

  async function importFile() {
    Keyboard.dismiss();
    try {
      const file = (await confirmDiscard()) && (await filePicker.pickFile('table'));
      if (file) onImport(importList(await readListFile(file), target));
    } catch (cause) {
      setError(describeListError(cause));
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={list ? 'Edit list' : MERGE_TITLE}
        navigation={list ? 'back' : 'close'}
        onNavigate={list ? cancelEdit : undefined}
        trailing={!hasActionRow && <Button {...continueAction} variant="ghost" size="compact" />}
      />
      <View style={[columnStyle, styles.column, { paddingBottom }]}>
        {!list && !error && uncoveredHeight >= MIN_INTRODUCTION_HEIGHT * fontScale && (
          <ListIntroduction />
        )}
        {error && <Notice tone="error" {...error} />}
        <TextField
          label="Names, one on each line"
          placeholder="Paste or type here"
          multiline
          fillsHeight
          containerStyle={styles.field}
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={(changedText) => {
            setText(changedText);
            setError(null);
          }}
        />
        {hasActionRow && (
          <View style={styles.actions}>
            <Button
              label="Choose CSV"
              icon={FileSpreadsheet}
              variant="secondary"
              busy={runningId !== null}
              style={styles.action}
              onPress={() => void runTask('file', importFile)}
            />
            <Button {...continueAction} style={styles.action} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  field: { maxHeight: 640 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
