import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

type FieldFrameProps = { label: string; error?: string; isFocused?: boolean; children: ReactNode };

/** The border, label and error message around a form field's input. */
export function FieldFrame({ label, error, isFocused = false, children }: FieldFrameProps) {
  const focusClassName = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1">
      <View className={`rounded-xl border px-3.5 py-2 ${error ? 'border-danger' : focusClassName}`}>
        <Text variant="caption">{label}</Text>
        {children}
      </View>
      <FieldError message={error} className="px-1" />
    </View>
  );
}
