import { ScrollView, View } from 'react-native';

import { describeService } from '../../services/accounts/describeService';
import type { Service, ServiceId } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ServiceIcon } from './ServiceIcon';

const SECTIONS: { kind: Service['kind']; title: string }[] = [
  { kind: 'photo_sharing', title: 'Photo sharing' },
  { kind: 'storage', title: 'Cloud storage' },
  { kind: 'social', title: 'Social networks' },
];

type ServiceListProps = {
  services: Service[];
  linkingService: ServiceId | null;
  onSelect: (service: ServiceId) => void;
};

export function ServiceList({ services, linkingService, onSelect }: ServiceListProps) {
  const sections = SECTIONS.map((section) => ({
    ...section,
    items: services.filter(({ kind }) => kind === section.kind),
  })).filter(({ items }) => items.length > 0);

  return (
    <ScrollView contentContainerClassName="px-4 pb-8">
      <Text variant="secondary">
        You sign in on the service’s own page. Lightstack never sees your password.
      </Text>
      {sections.map(({ title, items }) => (
        <View key={title}>
          <SectionHeader title={title} />
          {items.map((service) => (
            <ListRow
              key={service.service}
              leading={<ServiceIcon service={service} />}
              title={service.name}
              subtitle={[describeService(service), service.restriction].filter(Boolean).join('. ')}
              trailing={
                service.service === linkingService ? <Spinner label="Signing in" /> : undefined
              }
              isDisabled={linkingService !== null && service.service !== linkingService}
              onPress={() => onSelect(service.service)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
