import { useWindowDimensions, View } from 'react-native';

import { QueryErrorState } from '../../components/lists/QueryErrorState';
import { EditPhotoForm, PREVIEW_WINDOW_FRACTION } from '../../components/metadata/EditPhotoForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useEditablePhoto } from '../../hooks/metadata/usePhotoEdit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/types';

export function EditPhotoScreen({ route }: ScreenProps<'EditPhoto'>) {
  const { accountId, photoId } = route.params;
  const navigation = useAppNavigation();
  const { data: photo, error, refetch } = useEditablePhoto(accountId, photoId);

  return (
    <Screen isNarrow>
      <ScreenHeader title="Edit photo" onClose={navigation.goBack} />
      {photo && <EditPhotoForm accountId={accountId} photo={photo} />}
      {!photo &&
        (error ? (
          <QueryErrorState error={error} accountId={accountId} onRetry={refetch} />
        ) : (
          <FormSkeleton />
        ))}
    </Screen>
  );
}

function FormSkeleton() {
  const previewHeight = useWindowDimensions().height * PREVIEW_WINDOW_FRACTION;
  return (
    <Skeleton>
      <View className="gap-2.5 px-4">
        <View className="rounded-2xl bg-surface" style={{ height: previewHeight }} />
        <View className="h-16 rounded-xl bg-surface" />
        <View className="h-16 rounded-xl bg-surface" />
        <View className="h-20 rounded-xl bg-surface" />
      </View>
    </Skeleton>
  );
}
