import { Pressable, View } from 'react-native';

import { useAccount } from '../../hooks/accounts/useAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { useStackActions } from '../../hooks/stack/useStackActions';
import { useIsInStack } from '../../hooks/stack/useStackItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToast } from '../../hooks/useToast';
import { useFavourite } from '../../hooks/viewer/useFavourite';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type ViewerActionsProps = {
  source: PhotoSource;
  photo: Photo;
  isInfoOpen: boolean;
  onShare: () => void;
  onToggleInfo: () => void;
};

export function ViewerActions(props: ViewerActionsProps) {
  const { source, photo, isInfoOpen } = props;
  const navigation = useAppNavigation();
  const account = useAccount(photo.accountId);
  const capabilities = useServiceInfo(photo.service)?.capabilities;
  const isOffline = useIsOffline();
  const isInStack = useIsInStack(photo.id);
  const { addToStack } = useStackActions();
  const { isFavourite, toggleFavourite } = useFavourite(photo);
  const isSignedIn = account?.status === 'active';

  return (
    <View className="flex-row px-1 pb-1">
      <Action
        label={isInStack ? 'In stack' : 'Add to stack'}
        icon={isInStack ? 'layers' : 'layers-outline'}
        isHighlighted={isInStack}
        isWide
        onPress={() => addToStack(photo)}
      />
      <Action label="Share" icon="share-outline" onPress={props.onShare} />
      {isSignedIn && photo.isOwn && capabilities?.edit && (
        <Action
          label="Edit"
          icon="create-outline"
          unavailableReason={isOffline ? 'Go online to edit this photo.' : undefined}
          onPress={() => navigation.push('EditPhoto', { accountId: account.id, photoId: photo.id })}
        />
      )}
      {isSignedIn && !photo.isOwn && capabilities?.favourite && (
        <Action
          label={isFavourite ? 'Favourited' : 'Favourite'}
          icon={isFavourite ? 'heart' : 'heart-outline'}
          isHighlighted={isFavourite}
          unavailableReason={isOffline ? 'Go online to change your favourites.' : undefined}
          onPress={toggleFavourite}
        />
      )}
      <Action
        label="Slideshow"
        icon="play-outline"
        onPress={() => navigation.push('Slideshow', { source, photoId: photo.id })}
      />
      <Action
        label="Info"
        icon={isInfoOpen ? 'information-circle' : 'information-circle-outline'}
        isExpanded={isInfoOpen}
        onPress={props.onToggleInfo}
      />
    </View>
  );
}

type ActionProps = {
  label: string;
  icon: IconName;
  isHighlighted?: boolean;
  isExpanded?: boolean;
  /** Keeps a long label on one line in a narrow window. */
  isWide?: boolean;
  /** Dims the action, and replaces it with a toast that gives this reason. */
  unavailableReason?: string;
  onPress: () => void;
};

function Action({
  label,
  icon,
  isHighlighted,
  isExpanded,
  isWide,
  unavailableReason,
  onPress,
}: ActionProps) {
  const showToast = useToast();
  const color = isHighlighted ? 'on-black-accent' : 'white';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={unavailableReason ? () => showToast(unavailableReason) : onPress}
      className={`min-h-14 items-center gap-0.5 pt-2 active:opacity-60 ${isWide ? 'flex-[1.25]' : 'flex-1'} ${unavailableReason ? 'opacity-50' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
