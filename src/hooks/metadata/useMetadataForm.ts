import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import {
  metadataSchema,
  toMetadataInput,
  type Metadata,
  type MetadataInput,
} from '../../services/photos/metadataSchema';

export type MetadataForm = UseFormReturn<MetadataInput, unknown, Metadata>;
export type MetadataControl = Control<MetadataInput, unknown, Metadata>;

export function useMetadataForm(initialMetadata: Metadata, schema = metadataSchema): MetadataForm {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: toMetadataInput(initialMetadata),
    mode: 'onChange',
  });
}
