import { Composer } from '../../components/composer/Composer';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUploadTargets } from '../../hooks/composer/useUploadTargets';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ComposerScreen() {
  const navigation = useAppNavigation();
  const [firstTarget, ...otherTargets] = useUploadTargets();

  return (
    <Screen isNarrow>
      {firstTarget ? (
        <Composer targets={[firstTarget, ...otherTargets]} onClose={navigation.goBack} />
      ) : (
        <>
          <ScreenHeader title="Upload" onClose={navigation.goBack} />
          <EmptyState
            icon="cloud-upload-outline"
            title="Add an account to upload"
            message="Link a photo or storage service, then send your originals to it from here."
            action={{ label: 'Add account', onPress: () => navigation.navigate('AddAccount') }}
          />
        </>
      )}
    </Screen>
  );
}
