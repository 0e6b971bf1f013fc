import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeContext';
import {
  INTERFACE_FONT_FAMILIES,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  STATE_OPACITY,
  TOUCH_TARGET_SIZE,
  TYPE_SCALE,
} from '../../theme/tokens';
import { Text } from '../Text';
import { FieldError } from './FieldError';

const BORDER_WIDTH = 2;

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  /** `number` uses bold, tabular figures; `compactNumber` is the small box beside a slider. */
  variant?: 'text' | 'number' | 'compactNumber';
  error?: string | null;
  /** Marks the field when the caller shows the error itself. */
  isInvalid?: boolean;
  /** Makes a multiline field take the free height of its parent. */
  fillsHeight?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden,
  variant = 'text',
  error,
  isInvalid = Boolean(error),
  fillsHeight,
  leading,
  trailing,
  containerStyle,
  ref,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return (
    <View style={[styles.container, fillsHeight && styles.filling, containerStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        hitSlop={SPACING.xs}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          variant === 'compactNumber' && styles.compactBox,
          fillsHeight && styles.filling,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {leading}
        <View style={[styles.column, fillsHeight && styles.filling]}>
          {!isLabelHidden && (
            <Text aria-hidden variant="footnote" color="textMuted" numberOfLines={1}>
              {label}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            disableFullscreenUI
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              variant !== 'text' && styles.numberInput,
              variant === 'compactNumber' && styles.compactInput,
              inputProps.multiline && styles.multilineInput,
              fillsHeight && styles.filling,
              style,
            ]}
          />
        </View>
        {trailing}
      </Pressable>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  compactBox: { minHeight: 36, paddingHorizontal: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: STATE_OPACITY.disabled },
  column: { flex: 1, paddingVertical: SPACING.sm - BORDER_WIDTH },
  input: {
    padding: 0,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: INTERFACE_FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
    color: colors.text,
  },
  numberInput: { fontFamily: INTERFACE_FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] },
  compactInput: { fontSize: TYPE_SCALE.label.fontSize, textAlign: 'center' },
  filling: { flex: 1, alignSelf: 'stretch' },
  multilineInput: { textAlignVertical: 'top' },
}));
