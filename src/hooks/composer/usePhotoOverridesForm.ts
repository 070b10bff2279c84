import { useEffect } from 'react';

import { getOverrides, type PhotoOverrides } from '../../services/composer/draftPhoto';
import { EMPTY_METADATA, metadataSchema } from '../../services/photos/metadataSchema';
import { useMetadataForm, type MetadataForm } from '../metadata/useMetadataForm';

const overridesSchema = metadataSchema.pick({ title: true, caption: true, location: true });

/** One photo's form. It reports each valid change at once, so closing its sheet loses nothing. */
export function usePhotoOverridesForm(
  batchForm: MetadataForm,
  overrides: PhotoOverrides,
  onChange: (overrides: PhotoOverrides) => void,
): MetadataForm {
  const { title, caption, location } = batchForm.getValues();
  const form = useMetadataForm({ ...EMPTY_METADATA, title, caption, location, ...overrides });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const result = overridesSchema.safeParse(values);
          if (result.success) onChange(getOverrides(result.data, batchForm.getValues(), overrides));
        },
      }),
    [form, batchForm, overrides, onChange],
  );

  return form;
}
