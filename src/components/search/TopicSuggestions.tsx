import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';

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
  return (
    <>
      <SectionHeader title="Try a subject" />
      <View className="flex-row flex-wrap gap-x-2">
        {TOPICS.map(({ label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isDisabled={isDisabled}
            onPress={() => onSelect(label)}
          />
        ))}
      </View>
    </>
  );
}
