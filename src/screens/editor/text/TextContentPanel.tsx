import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { type TextInput } from 'react-native';

import { LIMITS } from '../../../document/limits';
import { finishTyping, typeText } from '../../../editor/text/typing';
import { IconButton } from '../../../ui/components/IconButton';
import { TextField } from '../../../ui/components/inputs/TextField';
import { Notice } from '../../../ui/components/Notice';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { TYPE_SCALE } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { describeMissingCharacters } from './describeMissingCharacters';
import { useSelectedText, type SelectedText } from './useSelectedText';

/** Text up to this length is usually replaced, and longer text is usually corrected. */
const SHORT_TEXT_LENGTH = 60;
const LENGTH_ERROR = `A text box holds up to ${LIMITS.textLength.toLocaleString('en-US')} characters.`;

export const TextContentPanel = observer(function TextContentPanel() {
  const text = useSelectedText();
  return text && <ContentField text={text} />;
});

export function TextContentActions() {
  const { panels } = useEditor();
  return (
    <IconButton label="Text style" icon={ALargeSmall} onPress={() => panels.openPanel('font')} />
  );
}

function ContentField({ text: { node, layout } }: { text: SelectedText }) {
  const editor = useEditor();
  const { fontScale } = useLayout();
  const inputRef = useRef<TextInput>(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const isShort = node.content.length <= SHORT_TEXT_LENGTH && node.listStyle === 'none';
  const [selectsOnFocus, setSelectsOnFocus] = useState(isShort);
  const [hasFocused, setHasFocused] = useState(false);
  const endCaret = { start: node.content.length, end: node.content.length };
  const hasNotice = layout.missingCharacters.length > 0;
  const rowCount = hasNotice || isOverLimit || (isShort && layout.lineCount <= 2) ? 2 : 4;

  // On iOS, `selectTextOnFocus` applies to the focus command but not to `autoFocus`.
  useEffect(() => inputRef.current?.focus(), []);
  useEffect(() => () => finishTyping(editor, node.id), [editor, node.id]);

  function changeContent(content: string) {
    // Android would select everything again when the field changes height during typing.
    setSelectsOnFocus(false);
    const isWithinLimit = content.length <= LIMITS.textLength;
    setIsOverLimit(!isWithinLimit);
    if (isWithinLimit) typeText(editor, node.id, content);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Text content"
        isLabelHidden
        multiline
        placeholder="Type your text"
        selectTextOnFocus={selectsOnFocus}
        selection={hasFocused || selectsOnFocus ? undefined : endCaret}
        value={node.content}
        error={isOverLimit ? LENGTH_ERROR : null}
        onFocus={() => setHasFocused(true)}
        onChangeText={changeContent}
        style={{ height: rowCount * TYPE_SCALE.body.lineHeight * fontScale }}
      />
      {hasNotice && (
        <Notice tone="warning" message={describeMissingCharacters(layout.missingCharacters)} />
      )}
    </>
  );
}
