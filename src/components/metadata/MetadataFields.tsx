import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import type { MetadataControl } from '../../hooks/metadata/useMetadataForm';
import type { MetadataField } from '../../services/photos/metadataSchema';
import type { Coordinates } from '../../types/coordinates';
import { TextField } from '../ui/TextField';
import { AlbumsField } from './AlbumsField';
import { GroupsField } from './GroupsField';
import { LocationField } from './LocationField';
import { PrivacyField } from './PrivacyField';
import { TagsField } from './TagsField';

type MetadataFieldsProps = {
  control: MetadataControl;
  accountId: string;
  /** The fields that the account's service can hold. */
  fields: readonly MetadataField[];
  photoCount?: number;
  /** See `LocationField`. */
  exifLocation?: Coordinates | null;
};

/** The form that Edit and the upload composer share. */
export function MetadataFields({
  control,
  accountId,
  fields,
  photoCount = 1,
  exifLocation,
}: MetadataFieldsProps) {
  const subject = photoCount > 1 ? 'these photos' : 'this photo';
  return (
    <View className="gap-2.5">
      {fields.includes('title') && (
        <MetadataTextField control={control} name="title" label="Title" placeholder="Add a title" />
      )}
      {fields.includes('caption') && (
        <MetadataTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder={`Say something about ${subject}`}
          multiline
        />
      )}
      {fields.includes('tags') && <TagsField control={control} />}
      <View>
        {fields.includes('privacy') && <PrivacyField control={control} />}
        {fields.includes('albums') && <AlbumsField control={control} accountId={accountId} />}
        {fields.includes('groups') && (
          <GroupsField control={control} accountId={accountId} subject={subject} />
        )}
        {fields.includes('location') && (
          <Controller
            control={control}
            name="location"
            render={({ field, fieldState }) => (
              <LocationField
                value={field.value}
                onChange={field.onChange}
                exifLocation={exifLocation}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
      </View>
    </View>
  );
}

type MetadataTextFieldProps = {
  control: MetadataControl;
  name: 'title' | 'caption';
  label: string;
  placeholder: string;
  multiline?: boolean;
};

function MetadataTextField({ control, name, ...props }: MetadataTextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
