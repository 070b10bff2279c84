import { View } from 'react-native';

import type { PhotoOrigin } from '../../services/composer/draftPhoto';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const SOURCES: { origin: PhotoOrigin; icon: IconName; title: string; subtitle: string }[] = [
  {
    origin: 'library',
    icon: 'images-outline',
    title: 'Library',
    subtitle: 'Photos on this device',
  },
  { origin: 'camera', icon: 'camera-outline', title: 'Camera', subtitle: 'Take a photo now' },
  {
    origin: 'files',
    icon: 'folder-open-outline',
    title: 'Files',
    subtitle: 'A memory card, a drive or files from a computer',
  },
];

type SourceListProps = { onSelect: (origin: PhotoOrigin) => void; isDisabled?: boolean };

export function SourceList({ onSelect, isDisabled }: SourceListProps) {
  return (
    <View className="gap-2.5">
      {SOURCES.map(({ origin, icon, title, subtitle }) => (
        <View key={origin} className="rounded-2xl border border-border px-3 py-1">
          <ListRow
            title={title}
            subtitle={subtitle}
            isDisabled={isDisabled}
            onPress={() => onSelect(origin)}
            leading={
              <View className="h-14 w-14 items-center justify-center rounded-xl bg-surface">
                <Icon name={icon} size={26} color="accent" />
              </View>
            }
          />
        </View>
      ))}
    </View>
  );
}
