import { View } from 'react-native';

import type { Service, ServiceId } from '../../types/api';
import { Icon, type IconName } from '../ui/Icon';

/** The marks that Ionicons has. Other services show the icon of their kind. */
const SERVICE_ICONS: Partial<Record<ServiceId, IconName>> = {
  flickr: 'logo-flickr',
  dropbox: 'logo-dropbox',
  google_drive: 'logo-google',
  onedrive: 'logo-microsoft',
  facebook: 'logo-facebook',
  instagram: 'logo-instagram',
};
const KIND_ICONS: Record<Service['kind'], IconName> = {
  photo_sharing: 'images',
  storage: 'cloud',
  social: 'people',
};

export function ServiceIcon({ service }: { service: Service }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-xl bg-surface">
      <Icon name={SERVICE_ICONS[service.service] ?? KIND_ICONS[service.kind]} size={24} />
    </View>
  );
}
