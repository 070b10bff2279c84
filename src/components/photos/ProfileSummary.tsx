import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

const COLLAPSED_LINE_COUNT = 2;

type ProfileSummaryProps = {
  name: string;
  avatarUrl: string | null;
  summary: string;
  description: string;
};

/** The picture, figures and description at the top of a person's or a group's page. */
export function ProfileSummary({ name, avatarUrl, summary, description }: ProfileSummaryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="min-h-[76px] flex-row gap-3.5 px-4 pb-3">
      <Avatar name={name} url={avatarUrl} size={64} />
      <View className="min-h-16 max-w-form flex-1 justify-center gap-0.5">
        <Text variant="label">{summary}</Text>
        {description !== '' && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="active:opacity-60"
          >
            <Text variant="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
              {description}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
