import { useState, type ComponentProps } from 'react';
import { TextInput } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { FieldFrame } from './FieldFrame';

type TextFieldProps = ComponentProps<typeof TextInput> & { label: string; error?: string };

export function TextField({ label, error, onFocus, onBlur, ...props }: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // iOS scrolls a form to the caret only if the multiline input does not scroll by itself.
        scrollEnabled={false}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="min-h-7 p-0 text-[16px] text-primary outline-none"
        {...props}
      />
    </FieldFrame>
  );
}
