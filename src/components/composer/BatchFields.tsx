import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { ComposerForm } from '../../hooks/composer/useComposerForm';
import { describeLocationChoice } from '../../services/composer/describeDraft';
import { getDraftLocation, type DraftPhoto } from '../../services/composer/draftPhoto';
import { MetadataFields } from '../metadata/MetadataFields';
import { DestinationField } from './DestinationField';
import { Note } from './Note';

/** The fields that apply to every photo, limited to those that the target's service can hold. */
export function BatchFields({
  composer,
  photos,
}: {
  composer: ComposerForm;
  photos: DraftPhoto[];
}) {
  const { control } = composer.form;
  const { account, serviceName, capability } = composer.target;
  const [privacy, location] = useWatch({ control, name: ['privacy', 'location'] });
  const locationNote =
    capability.fields.includes('location') && describeLocationChoice(photos, location.mode);
  const hasPrivacyLimit = account.nonPublicPhotoLimit !== null && privacy !== 'public';

  return (
    <View className="gap-3">
      <View>
        <MetadataFields
          control={control}
          accountId={account.id}
          fields={capability.fields}
          photoCount={photos.length}
          exifLocation={photos.map(getDraftLocation).find(Boolean) ?? null}
        />
        {capability.destination !== 'none' && (
          <DestinationField
            accountId={account.id}
            kind={capability.destination}
            value={composer.destination}
            onChange={composer.setDestination}
          />
        )}
      </View>
      {locationNote && <Note text={locationNote} />}
      {hasPrivacyLimit && (
        <Note
          text={`A free ${serviceName} account can hold ${account.nonPublicPhotoLimit} photos that aren’t public.`}
        />
      )}
      {capability.fields.length === 0 && (
        <Note
          text={`${serviceName} stores the files as they are, under their own names. Nothing is overwritten.`}
        />
      )}
    </View>
  );
}
