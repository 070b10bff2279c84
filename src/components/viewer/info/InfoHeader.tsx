import { Pressable, View } from 'react-native';

import type { Photo, ReportedPrivacy } from '../../../types/api';
import { formatTakenDateTime } from '../../../utils/formatDate';
import { getDisplayTitle } from '../../../utils/titles';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** These describe anyone's photo; the edit form's labels ("Only me") address its owner. */
const PRIVACY_BADGES: Record<ReportedPrivacy, { label: string; icon: IconName }> = {
  public: { label: 'Public', icon: 'globe-outline' },
  unlisted: { label: 'Unlisted', icon: 'link' },
  friends: { label: 'Friends', icon: 'person' },
  family: { label: 'Family', icon: 'home' },
  friendsFamily: { label: 'Friends and family', icon: 'people' },
  private: { label: 'Private', icon: 'lock-closed' },
};

type InfoHeaderProps = {
  photo: Photo;
  avatarUrl: string | null;
  onOpenOwner: (() => void) | undefined;
};

export function InfoHeader({ photo, avatarUrl, onOpenOwner }: InfoHeaderProps) {
  const owner = (
    <>
      <Avatar name={photo.ownerName} url={avatarUrl} size={36} />
      <View className="shrink">
        <Text variant="label">{photo.ownerName}</Text>
        {photo.takenAt && <Text variant="secondary">{formatTakenDateTime(photo.takenAt)}</Text>}
      </View>
    </>
  );
  const ownerClassName = 'min-h-11 shrink flex-row items-center gap-2.5';

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="section" selectable>
        {getDisplayTitle(photo)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {onOpenOwner ? (
          <Pressable
            role="link"
            onPress={onOpenOwner}
            className={`${ownerClassName} active:opacity-60`}
          >
            {owner}
          </Pressable>
        ) : (
          <View className={ownerClassName}>{owner}</View>
        )}
        <Chip {...PRIVACY_BADGES[photo.privacy]} />
      </View>
    </View>
  );
}
