import type { LocationAdapter } from '../../device/location';
import type { PhotoSources } from '../../device/photoSources';
import type { SharingAdapter } from '../../device/sharing';
import type { Coordinates } from '../../types/coordinates';
import type { ComposerDraft } from './composerDraft';

const MILLISECONDS_PER_MINUTE = 60_000;

type Device = { photoSources: PhotoSources; sharing: SharingAdapter; location: LocationAdapter };

export type CaptureOutcome = 'added' | 'added_without_saving' | 'cancelled' | 'denied';

function getLocalTime(date: Date): string {
  const shiftedDate = new Date(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  return shiftedDate.toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

async function saveToLibrary(sharing: SharingAdapter, uri: string): Promise<boolean> {
  if (!(await sharing.requestSavePermission())) return false;
  await sharing.saveToLibrary(uri);
  return true;
}

async function findPosition(location: LocationAdapter): Promise<Coordinates | null> {
  return (await location.requestPermission()) ? location.getCurrentPosition() : null;
}

/** Takes a photo, saves it to the library so that no later failure can lose it, and adds it. */
export async function capturePhoto(device: Device, draft: ComposerDraft): Promise<CaptureOutcome> {
  const result = await device.photoSources.capturePhoto();
  if (result.status === 'denied') return 'denied';
  const [file] = result.files;
  if (!file) return 'cancelled';

  const takenAt = getLocalTime(new Date());
  const isSaved = await saveToLibrary(device.sharing, file.uri).catch(() => false);
  draft.addFiles([file], 'camera', { takenAt, location: null });
  // A fix can take many seconds, and the photo is usable without one.
  void findPosition(device.location)
    .catch(() => null)
    .then((location) => draft.updatePhoto(file.uri, { capture: { takenAt, location } }));
  return isSaved ? 'added' : 'added_without_saving';
}
