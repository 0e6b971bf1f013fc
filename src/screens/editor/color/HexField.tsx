import { useEffect, useState } from 'react';

import { parseHexColor } from '../../../document/color';
import { createSolidPaint, type Color } from '../../../document/paint';
import { TextField } from '../../../ui/components/inputs/TextField';
import { useCommitOnPress } from '../../../ui/hooks/useCommitOnPress';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { PaintDot } from './PaintPreview';

const SIX_DIGITS_PATTERN = /[0-9a-f]{6}/i;

export function HexField({ color, onChange }: { color: Color; onChange: (color: Color) => void }) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function updateText(text: string) {
    setTypedText(text);
    setError(null);
    // Three digits may be the start of six, so they apply only when the field is left.
    const typedColor = SIX_DIGITS_PATTERN.test(text) && parseHexColor(text);
    if (typedColor) onChange(typedColor);
  }

  const commitText = useStableCallback(() => {
    if (typedText === null) return;
    const typedColor = parseHexColor(typedText);
    if (!typedColor) return setError('Use 3 or 6 hex digits, such as FF7A45.');
    if (!SIX_DIGITS_PATTERN.test(typedText)) onChange(typedColor);
    setTypedText(null);
  });
  useEffect(() => commitText, [commitText]);

  useCommitOnPress(commitText);

  // A color chosen elsewhere replaces what was typed.
  const [displayedColor, setDisplayedColor] = useState(color);
  if (displayedColor !== color) {
    setDisplayedColor(color);
    setError(null);
    if (parseHexColor(typedText ?? '') !== color) setTypedText(null);
  }

  return (
    <TextField
      label="Hex color"
      isLabelHidden
      value={typedText ?? color}
      error={error}
      leading={<PaintDot paint={createSolidPaint(color)} size={20} />}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={updateText}
      onBlur={commitText}
    />
  );
}
