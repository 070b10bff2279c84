import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { ComposerForm } from '../../hooks/composer/useComposerForm';
import { useMetadataForm } from '../../hooks/metadata/useMetadataForm';
import { describeLocationChoice, getFormatName } from '../../services/composer/describeDraft';
import {
  getDraftLocation,
  getOverrides,
  OVERRIDABLE_FIELDS,
  type DraftPhoto,
  type PhotoOverrides,
} from '../../services/composer/draftPhoto';
import { EMPTY_METADATA } from '../../services/photos/metadataSchema';
import { formatCoordinates } from '../../utils/coordinates';
import { formatTakenDateTime } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';
import { MetadataFields } from '../metadata/MetadataFields';
import { Button } from '../ui/Button';
import { LocalThumbnail } from '../uploads/LocalThumbnail';
import { Note } from './Note';

type PhotoDetailsFormProps = {
  photo: DraftPhoto;
  composer: ComposerForm;
  onSave: (overrides: PhotoOverrides) => void;
};

/** One photo's file details, and the title, caption and pin in which it differs from the batch. */
export function PhotoDetailsForm({ photo, composer, onSave }: PhotoDetailsFormProps) {
  const { account, capability } = composer.target;
  const { title, caption, location } = composer.form.getValues();
  const batchValues = { title, caption, location };
  const form = useMetadataForm({ ...EMPTY_METADATA, ...batchValues, ...photo.overrides });
  const locationMode = useWatch({ control: form.control, name: 'location.mode' });
  const fields = OVERRIDABLE_FIELDS.filter((field) => capability.fields.includes(field));
  const locationNote = locationMode !== 'exif' && describeLocationChoice([photo], locationMode);

  return (
    <View className="gap-4 pt-1">
      <FileDetails photo={photo} />
      {fields.length > 0 && (
        <MetadataFields
          control={form.control}
          accountId={account.id}
          fields={fields}
          exifLocation={getDraftLocation(photo)}
        />
      )}
      {locationNote && <Note text={locationNote} />}
      <Button
        label="Done"
        onPress={form.handleSubmit((values) => onSave(getOverrides(values, batchValues)))}
      />
    </View>
  );
}

function FileDetails({ photo }: { photo: DraftPhoto }) {
  const { file, inspection, capture } = photo;
  const takenAt = inspection?.takenAt ?? capture?.takenAt;
  const location = getDraftLocation(photo);
  const dimensions = inspection?.size && `${inspection.size.width} × ${inspection.size.height}`;
  const fileFacts = [getFormatName(photo), dimensions, formatBytes(file.byteCount)];

  return (
    <View className="flex-row items-center gap-4">
      <LocalThumbnail uri={file.uri} className="h-24 w-24 rounded-xl" />
      <View className="flex-1 gap-1.5">
        <Note icon="document-outline" text={fileFacts.filter(Boolean).join(' · ')} />
        {inspection && (
          <>
            <Note
              icon="calendar-outline"
              text={takenAt ? formatTakenDateTime(takenAt) : 'No date in the file'}
            />
            <Note
              icon="location-outline"
              text={location ? formatCoordinates(location) : 'No location in the file'}
            />
          </>
        )}
      </View>
    </View>
  );
}
