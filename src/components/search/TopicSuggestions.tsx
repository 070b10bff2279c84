import { Pressable, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SourceIcon } from '../home/SourceIcon';
import type { IconName } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const TOPICS: { label: string; icon: IconName }[] = [
  { label: 'Landscape', icon: 'trail-sign-outline' },
  { label: 'Architecture', icon: 'business-outline' },
  { label: 'Wildlife', icon: 'paw-outline' },
  { label: 'Night', icon: 'moon-outline' },
  { label: 'Flowers', icon: 'flower-outline' },
  { label: 'Travel', icon: 'airplane-outline' },
  { label: 'City', icon: 'walk-outline' },
  { label: 'Black and white', icon: 'contrast-outline' },
];

type TopicSuggestionsProps = { onSelect: (topic: string) => void; isDisabled?: boolean };

export function TopicSuggestions({ onSelect, isDisabled }: TopicSuggestionsProps) {
  const isCompact = useLayout() === 'compact';
  return (
    <>
      <SectionHeader title="Try a subject" />
      <View className="-mx-1 flex-row flex-wrap">
        {TOPICS.map(({ label, icon }) => (
          <View key={label} className={`p-1 ${isCompact ? 'w-1/2' : 'w-1/4'}`}>
            <Pressable
              role="button"
              aria-label={label}
              disabled={isDisabled}
              onPress={() => onSelect(label)}
              className={`grow items-center gap-2 rounded-2xl bg-surface active:opacity-60 ${isCompact ? 'flex-row p-2' : 'px-2 py-5'} ${isDisabled ? 'opacity-40' : ''}`}
            >
              <SourceIcon name={icon} size={isCompact ? 32 : 44} />
              <Text variant="label" maxFontSizeMultiplier={1.3} className="shrink">
                {label}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </>
  );
}
