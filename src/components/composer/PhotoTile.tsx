import { Pressable, View } from 'react-native';

import { getFormatName } from '../../services/composer/describeDraft';
import type { DraftIssue } from '../../services/composer/draftIssues';
import type { DraftPhoto } from '../../services/composer/draftPhoto';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LocalThumbnail } from '../uploads/LocalThumbnail';

/** The remove button extends into this padding, so that it leaves most of the photo pressable. */
export const TILE_PADDING = { paddingTop: 12, paddingRight: 8 };

const ISSUE_BADGES = {
  unreadable: 'Unreadable',
  too_large: 'Too large',
  already_sent: 'Sent before',
  repeated: 'Repeat',
};

function getBadgeText(photo: DraftPhoto, issue?: DraftIssue): string | null {
  if (issue) return issue === 'unsupported' ? getFormatName(photo) : ISSUE_BADGES[issue];
  return Object.keys(photo.overrides).length > 0 ? 'Edited' : null;
}

type PhotoTileProps = {
  photo: DraftPhoto;
  size: number;
  issue?: DraftIssue;
  onOpen: () => void;
  onRemove: () => void;
};

export function PhotoTile({ photo, size, issue, onOpen, onRemove }: PhotoTileProps) {
  const { name, uri } = photo.file;
  const badgeText = getBadgeText(photo, issue);
  return (
    <View style={TILE_PADDING}>
      <View style={{ width: size, height: size }}>
        <Pressable
          role="button"
          aria-label={[`Details of ${name}`, badgeText].filter(Boolean).join(', ')}
          onPress={onOpen}
          className="flex-1 overflow-hidden rounded-xl active:opacity-70"
        >
          <LocalThumbnail uri={uri} className="flex-1" />
          {badgeText && (
            <View
              className={`absolute inset-x-0 bottom-0 items-center py-0.5 ${issue ? 'bg-highlight' : 'bg-toast/80'}`}
            >
              <Text
                variant="caption"
                color={issue ? 'on-highlight' : 'white'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="font-medium"
              >
                {badgeText}
              </Text>
            </View>
          )}
        </Pressable>
      </View>
      <Pressable
        role="button"
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 pl-2 pt-4 active:opacity-60"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-toast/80">
          <Icon name="close" size={15} color="white" />
        </View>
      </Pressable>
    </View>
  );
}
