import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { ComposerForm } from '../../hooks/composer/useComposerForm';
import { usePhotoOverridesForm } from '../../hooks/composer/usePhotoOverridesForm';
import { describeLocationChoice, getFormatName } from '../../services/composer/describeDraft';
import {
  getDraftLocation,
  OVERRIDABLE_FIELDS,
  type DraftPhoto,
  type PhotoOverrides,
} from '../../services/composer/draftPhoto';
import { formatCoordinates } from '../../utils/coordinates';
import { formatTakenDateTime } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { MetadataFields } from '../metadata/MetadataFields';
import { Button } from '../ui/Button';
import { LocalThumbnail } from '../uploads/LocalThumbnail';
import { Note } from './Note';

type PhotoDetailsFormProps = {
  photo: DraftPhoto;
  composer: ComposerForm;
  onChange: (overrides: PhotoOverrides) => void;
  onDone: () => void;
};

/** One photo's file details, and the title, caption and pin in which it differs from the batch. */
export function PhotoDetailsForm({ photo, composer, onChange, onDone }: PhotoDetailsFormProps) {
  const { account, capability } = composer.target;
  const form = usePhotoOverridesForm(composer.form, photo.overrides, onChange);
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
      <Button label="Done" onPress={form.handleSubmit(onDone)} />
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
        <Note icon="document-outline" text={joinSummary(fileFacts)} />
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
