import { View } from 'react-native';

import type { Service, ServiceId } from '../../types/api';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The marks that Ionicons has. Other services show their initial. */
const SERVICE_ICONS: Partial<Record<ServiceId, IconName>> = {
  flickr: 'logo-flickr',
  dropbox: 'logo-dropbox',
  google_drive: 'logo-google',
  onedrive: 'logo-microsoft',
  facebook: 'logo-facebook',
  instagram: 'logo-instagram',
};

export function ServiceIcon({ service }: { service: Service }) {
  const icon = SERVICE_ICONS[service.service];
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-xl bg-surface">
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <Text testID="initial" variant="section" allowFontScaling={false}>
          {service.name.charAt(0)}
        </Text>
      )}
    </View>
  );
}
