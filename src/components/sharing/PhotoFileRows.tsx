import { View } from 'react-native';

import { usePhotoDetails } from '../../hooks/photos/usePhotoDetails';
import { useExportPhoto, type ExportTarget } from '../../hooks/sharing/useExportPhoto';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/api/apiError';
import type { Photo } from '../../types/api';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const ROWS: { target: ExportTarget; title: string; icon: IconName }[] = [
  { target: 'library', title: 'Save to photo library', icon: 'download-outline' },
  { target: 'shareSheet', title: 'Share the file', icon: 'image-outline' },
];

/** The actions on a photo's file, which its owner must allow. */
export function PhotoFileRows({ photo, onFinish }: { photo: Photo; onFinish: () => void }) {
  const isOffline = useIsOffline();
  const { accountId, id: photoId } = photo;
  const details = usePhotoDetails({ accountId, photoId, isEnabled: !isOffline });
  const { exportPhoto, pendingTarget } = useExportPhoto(photo, onFinish);
  const downloadUrl = details.data?.downloadUrl;

  if (isOffline) return <Note text="Go online to save or share the file." />;
  if (downloadUrl === null) return <Note text="Downloads aren’t allowed for this photo." />;
  if (details.isLoadingError) {
    const action = { label: 'Try again', onPress: () => void details.refetch() };
    return <Banner tone="neutral" message={getErrorMessage(details.error)} action={action} />;
  }

  return (
    <View className="border-t border-border pt-1">
      {ROWS.map(({ target, title, icon }) => (
        <ListRow
          key={target}
          icon={icon}
          title={title}
          trailing={pendingTarget === target ? <Spinner label="Downloading" /> : null}
          isDisabled={!downloadUrl || pendingTarget !== null}
          onPress={() => downloadUrl && exportPhoto(target, downloadUrl)}
        />
      ))}
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="secondary" className="border-t border-border pt-4">
      {text}
    </Text>
  );
}
