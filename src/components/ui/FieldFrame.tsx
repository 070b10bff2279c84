import type { ReactNode } from 'react';
import { View } from 'react-native';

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
      {error ? (
        <Text role="alert" variant="secondary" color="danger" className="px-1">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
