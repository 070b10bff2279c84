import { Pressable, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsRowStacked } from '../../hooks/useScaledWindowWidth';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  warning: { className: 'bg-highlight', color: 'on-highlight' },
  neutral: { className: 'bg-surface', color: 'primary' },
  danger: { className: 'bg-surface', color: 'danger' },
} as const;

type BannerProps = {
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function Banner({
  message,
  icon = 'alert-circle',
  tone = 'warning',
  action,
  className = '',
}: BannerProps) {
  const { className: toneClassName, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  const isStacked = useIsRowStacked();
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-xl px-3 ${toneClassName} ${className}`}
    >
      <Icon name={icon} size={20} color={color} />
      <View className={`flex-1 ${isStacked ? 'items-start' : 'flex-row items-center gap-2.5'}`}>
        <Text variant="secondary" color={color} className={`py-2.5 ${isStacked ? '' : 'flex-1'}`}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className={`min-h-11 justify-center active:opacity-60 ${isStacked ? '-mt-2.5 mb-1' : 'max-w-[50%]'}`}
          >
            <Text variant="label" color={color} className="font-semibold">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
