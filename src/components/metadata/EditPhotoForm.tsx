import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../hooks/accounts/useAccount';
import { useEditForm } from '../../hooks/metadata/useEditForm';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { METADATA_FIELDS } from '../../services/photos/metadataSchema';
import type { PhotoDetails } from '../../types/api';
import { ExpiredAccountBanner } from '../accounts/ExpiredAccountBanner';
import { Thumbnail } from '../photos/Thumbnail';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DiscardSheet } from './DiscardSheet';
import { MetadataFields } from './MetadataFields';

export const PREVIEW_WINDOW_FRACTION = 0.24;

export function EditPhotoForm({ accountId, photo }: { accountId: string; photo: PhotoDetails }) {
  const form = useEditForm(accountId, photo);
  const isAccountActive = useAccount(accountId)?.status === 'active';
  const keyboardHeight = useKeyboardHeight();
  const previewHeight = useWindowDimensions().height * PREVIEW_WINDOW_FRACTION;

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4" keyboardShouldPersistTaps="handled">
        <View style={{ height: previewHeight }}>
          <Thumbnail
            url={photo.largeUrl}
            accountId={accountId}
            itemId={photo.id}
            className="flex-1 rounded-2xl"
          />
        </View>
        <MetadataFields control={form.control} accountId={accountId} fields={METADATA_FIELDS} />
      </ScrollView>
      <View className="gap-2 border-t border-border px-4 py-3">
        <ExpiredAccountBanner
          accountId={accountId}
          message="Your changes are kept until you sign in."
        />
        {isAccountActive && form.saveError && <Banner tone="danger" message={form.saveError} />}
        <Button
          label="Save changes"
          isDisabled={!form.hasChanges || !isAccountActive}
          isLoading={form.isSaving}
          onPress={form.saveChanges}
        />
      </View>
      <DiscardSheet
        guard={form.discardGuard}
        title="Discard changes?"
        message="Your changes to this photo haven’t been saved."
      />
    </View>
  );
}
