import { useEffect, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { useCommitOnPress } from '../../hooks/useCommitOnPress';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatNumber, type NumberRules, parseNumber } from './parseNumber';

interface NumberInputOptions extends NumberRules {
  value: number;
  onChange: (value: number) => void;
}

interface Draft {
  text: string;
  /** The field's value when the text was typed. A different value discards the draft. */
  baseValue: number;
  isSubmitted: boolean;
}

/** The iOS decimal keypad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/**
 * Holds the text of a number field, and commits a valid number on blur, submit, unmount and any
 * button press. Invalid text stays in the field with its error.
 */
export function useNumberInput({ value, onChange, ...rules }: NumberInputOptions) {
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && !Object.is(draft.baseValue, value)) setDraft(null);

  // A commit goes to the callback from the time of typing, even if the selection has changed since.
  const typingCallbackRef = useRef(onChange);
  const parsedDraft = draft && parseNumber(draft.text, rules);
  const committedDraftRef = useRef<Draft | null>(null);

  const commitDraft = useStableCallback(() => {
    // Submitting also blurs, and both events can arrive before the next render.
    if (!draft || !parsedDraft || committedDraftRef.current === draft) return;
    committedDraftRef.current = draft;
    setDraft(parsedDraft.value === null ? { ...draft, isSubmitted: true } : null);
    if (parsedDraft.value !== null) typingCallbackRef.current(parsedDraft.value);
  });
  useEffect(() => commitDraft, [commitDraft]);
  useCommitOnPress(commitDraft);

  const inputProps = {
    value: draft?.text ?? formatNumber(value, rules),
    keyboardType: rules.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    autoCorrect: false,
    onChangeText(text: string) {
      typingCallbackRef.current = onChange;
      setDraft({ text, baseValue: value, isSubmitted: false });
    },
    onBlur: commitDraft,
    onSubmitEditing: commitDraft,
  } satisfies TextInputProps;

  return { inputProps, error: draft?.isSubmitted ? (parsedDraft?.error ?? null) : null };
}
