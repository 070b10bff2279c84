import { View } from 'react-native';

import { useQueueState } from '../../hooks/uploads/useQueueState';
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
  {
    origin: 'recovered',
    icon: 'refresh-outline',
    title: 'Recovered',
    subtitle: 'Photos from uploads that didn’t finish',
  },
];

type SourceListProps = { onSelect: (origin: PhotoOrigin) => void; isDisabled?: boolean };

export function SourceList({ onSelect, isDisabled }: SourceListProps) {
  const hasRecoveredFiles = useQueueState((state) => state.recoveredFiles.length > 0);
  const sources = SOURCES.filter(({ origin }) => origin !== 'recovered' || hasRecoveredFiles);
  return (
    <View className="gap-2.5">
      {sources.map(({ origin, icon, title, subtitle }) => (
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
