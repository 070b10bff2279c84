import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type {
  BrowsableLibrary,
  PhotoSources,
  PickedFile,
  PickResult,
  SystemLibraryPicker,
} from '../photoSources';

// With any other value of these three options, the picker re-encodes the image and drops its EXIF.
const ORIGINAL_BYTES_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  const files = (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return { uri, name: fileName ?? file.name, byteCount: file.size, isTemporary: true };
  });
  return { status: 'picked', files };
}

/**
 * iOS returns a copy. Android returns the document itself, whose `name` is the end of its document
 * id and can start with the provider's root, as in "1A2B-3C4D:IMG_0001.JPG" or "image:1042".
 */
function toPickedDocument({ uri, name, size }: File): PickedFile {
  if (Platform.OS === 'ios') return { uri, name, byteCount: size, isTemporary: true };
  return { uri, name: name.slice(name.indexOf(':') + 1), byteCount: size, isTemporary: false };
}

// The iOS picker runs outside the app and needs no permission.
const systemLibraryPicker: SystemLibraryPicker = {
  kind: 'system_picker',
  pickPhotos: async () =>
    toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        ...ORIGINAL_BYTES_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    ),
};

const browsableLibrary: BrowsableLibrary = {
  kind: 'browsable',

  async requestAccess() {
    const permission = await MediaLibrary.requestPermissionsAsync(false, ['photo']);
    if (permission.accessPrivileges === 'limited') return 'limited';
    return permission.granted ? 'all' : 'denied';
  },

  changeLimitedAccess: () => MediaLibrary.presentPermissionsPicker(['photo']),

  async listAssets(offset, limit) {
    const assets = await new MediaLibrary.Query()
      .eq(MediaLibrary.AssetField.MEDIA_TYPE, MediaLibrary.MediaType.IMAGE)
      .orderBy({ key: MediaLibrary.AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    // An Android asset's id is its content:// URI.
    return assets.map(({ id, filename }) => ({ id, name: filename ?? 'Photo', thumbnailUri: id }));
  },

  async getOriginal({ id, name }) {
    const uri = await new MediaLibrary.Asset(id).getUri();
    return { uri, name, byteCount: new File(uri).size, isTemporary: false };
  },
};

export const nativePhotoSources: PhotoSources = {
  library: Platform.OS === 'android' ? browsableLibrary : systemLibraryPicker,

  async capturePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPickResult(await ImagePicker.launchCameraAsync(ORIGINAL_BYTES_OPTIONS));
  },

  async pickFiles() {
    const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['image/*'] });
    return { status: 'picked', files: (result ?? []).map(toPickedDocument) };
  },

  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
