import { View } from 'react-native';

import { useSavedDetails } from '../../../hooks/offline/useSavedDetails';
import { usePhotoLinks } from '../../../hooks/viewer/usePhotoLinks';
import { useSettledPhotoDetails } from '../../../hooks/viewer/useSettledPhotoDetails';
import { useSignInPrompt } from '../../../hooks/viewer/useSignInPrompt';
import type { Photo } from '../../../types/api';
import { LocationMap } from '../../map/LocationMap';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CameraCard } from './CameraCard';
import { DetailRows } from './DetailRows';
import { DetailsStatus } from './DetailsStatus';
import { InfoHeader } from './InfoHeader';

/** Shows what the list knows about a photo at once, and adds its details when they arrive. */
export function PhotoInfo({ photo: listedPhoto }: { photo: Photo }) {
  const signInPrompt = useSignInPrompt(listedPhoto);
  const query = useSettledPhotoDetails(listedPhoto, !signInPrompt);
  const savedDetails = useSavedDetails(listedPhoto);
  const details = query.data ?? savedDetails;
  const photo = details ?? listedPhoto;
  const { serviceName, openOwner, openWebPage, searchTag } = usePhotoLinks(photo);
  const { caption, tags, lat, lon } = photo;

  return (
    <View role="region" aria-label="Photo info" className="gap-3 px-4">
      <InfoHeader
        photo={photo}
        avatarUrl={details?.ownerAvatarUrl ?? null}
        onOpenOwner={openOwner}
      />
      {caption !== '' && <Text selectable>{caption}</Text>}
      {tags.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {[...new Set(tags)].map((tag) => (
            <Chip key={tag} role="link" label={tag} onPress={searchTag && (() => searchTag(tag))} />
          ))}
        </View>
      )}
      <DetailsStatus
        hasDetails={details !== null}
        error={query.isFetching ? null : query.error}
        signInPrompt={signInPrompt}
        onRetry={() => void query.refetch()}
      />
      {details && <CameraCard details={details} />}
      {lat !== null && lon !== null && (
        <View className="gap-2">
          <LocationMap pin={{ lat, lon }} />
          {details?.locationName ? <Text variant="secondary">{details.locationName}</Text> : null}
        </View>
      )}
      <View>
        {details && <DetailRows key={details.id} details={details} />}
        {openWebPage && (
          <ListRow
            role="link"
            icon="open-outline"
            title={`View on ${serviceName}`}
            onPress={openWebPage}
          />
        )}
      </View>
    </View>
  );
}
