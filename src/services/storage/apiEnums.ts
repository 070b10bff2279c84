import { z } from 'zod';

import type { Privacy, ServiceId } from '../../types/api';

export const serviceIdSchema = z.enum([
  'flickr',
  'smugmug',
  'dropbox',
  'google_drive',
  'onedrive',
  'box',
  'nextcloud',
  'pcloud',
  'facebook',
  'instagram',
]) satisfies z.ZodType<ServiceId>;

export const privacySchema = z.enum([
  'public',
  'friends',
  'family',
  'friendsFamily',
  'private',
]) satisfies z.ZodType<Privacy>;
