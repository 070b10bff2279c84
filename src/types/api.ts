import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Album = Schemas['Album'];
export type Capabilities = Schemas['Capabilities'];
export type Contact = Schemas['Contact'];
export type Group = Schemas['Group'];
export type Person = Schemas['Person'];
export type Photo = Schemas['Photo'];
export type PhotoDetails = Schemas['PhotoDetails'];
export type PhotoEdit = Schemas['PhotoEdit'];
export type PhotoEditResult = Schemas['PhotoEditResult'];
export type PhotoPage = Schemas['PhotoPage'];
export type Service = Schemas['Service'];

/** The levels that a user can choose. */
export type Privacy = NonNullable<PhotoEdit['privacy']>;
/** Adds `unlisted`, which a service can report but no request can set. */
export type ReportedPrivacy = Photo['privacy'];
export type ServiceId = Service['service'];
