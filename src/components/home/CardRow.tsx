import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function CardRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2.5 px-4 pb-1"
    >
      {children}
    </ScrollView>
  );
}
