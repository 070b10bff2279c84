import { Pressable, View } from 'react-native';

import { useShareLink, type ShareTarget } from '../../hooks/sharing/useShareLink';
import { describeAudience } from '../../services/sharing/audience';
import type { Album, Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { Banner } from '../ui/Banner';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PhotoFileRows } from './PhotoFileRows';

const TARGETS: { target: ShareTarget; label: string; icon: IconName }[] = [
  { target: 'email', label: 'Email', icon: 'mail' },
  { target: 'facebook', label: 'Facebook', icon: 'logo-facebook' },
  { target: 'x', label: 'X', icon: 'logo-x' },
  { target: 'system', label: 'Other apps', icon: 'ellipsis-horizontal' },
];

type ShareSheetProps = { isOpen: boolean; onClose: () => void; item: Photo | Album };

export function ShareSheet({ isOpen, onClose, item }: ShareSheetProps) {
  const shareLink = useShareLink();
  const isPhoto = 'thumbUrl' in item;
  const title = getDisplayTitle(item);
  const { link } = item;
  const notice = link ? describeAudience(item.privacy) : 'This has no web page to link to.';

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={isPhoto ? 'Share photo' : 'Share album'}>
      <View className="gap-3">
        <ListRow
          title={title}
          subtitle={item.ownerName}
          leading={
            <Thumbnail
              url={isPhoto ? item.thumbUrl : item.coverUrl}
              accountId={item.accountId}
              itemId={item.id}
            />
          }
        />
        {notice && <Banner icon={link ? 'lock-closed' : 'unlink'} message={notice} />}
        {link && (
          <View className="flex-row py-1">
            {TARGETS.map(({ target, ...button }) => (
              <TargetButton
                key={target}
                {...button}
                onPress={() => {
                  onClose();
                  shareLink(target, title, link);
                }}
              />
            ))}
          </View>
        )}
        {isPhoto && <PhotoFileRows photo={item} onFinish={onClose} />}
      </View>
    </Sheet>
  );
}

type TargetButtonProps = { label: string; icon: IconName; onPress: () => void };

function TargetButton({ label, icon, onPress }: TargetButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={24} />
      </View>
      <Text variant="caption" color="primary" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
