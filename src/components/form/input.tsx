import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useInputStyles } from './input-styles';

export type InputProps = TextInputProps & { label: string; isInvalid?: boolean; ref?: Ref<TextInput> };

/** A bare text box, with `label` for screen readers only. Forms use `field.TextField`. */
export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primaryBorder}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}
