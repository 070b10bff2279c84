import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useAllContacts } from '../../hooks/library/useCompleteLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import type { Contact } from '../../types/api';
import { ContactPickerSheet } from '../accounts/ContactPickerSheet';
import { PhotoGrid } from '../grid/PhotoGrid';
import { ListCell } from '../lists/ListCell';
import { Avatar } from '../ui/Avatar';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const CONTACT_WIDTH = 80;
const SKELETON_CONTACT_COUNT = 6;

export function ContactsTab({
  accountId,
  source,
}: {
  accountId: string;
  source: RemotePhotoSource;
}) {
  const navigation = useAppNavigation();
  const contacts = useAllContacts(accountId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openContact = ({ id, name }: Contact): void =>
    navigation.push('Person', { accountId, personId: id, title: name });
  const isLoading = contacts.status === 'pending';

  const header = (
    <View className="pb-1">
      <SectionHeader
        title="People"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all contacts',
          onPress: () => setIsSheetOpen(true),
        }}
        className="px-4"
      />
      {isLoading && <ContactsSkeleton />}
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 8 }}
        data={contacts.items}
        CellRendererComponent={ListCell}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => (
          <ContactButton contact={item} onPress={() => openContact(item)} />
        )}
      />
      <SectionHeader title="Recent photos" className="px-4" />
    </View>
  );

  return (
    <>
      <PhotoGrid
        source={source}
        header={isLoading || contacts.items.length > 0 ? header : undefined}
        empty={{
          icon: 'person-outline',
          title: 'No recent photos',
          message: 'New photos from the people that you follow appear here.',
          action: { label: 'Explore photos', onPress: () => navigation.push('Explore') },
        }}
      />
      <ContactPickerSheet
        accountId={accountId}
        isOpen={isSheetOpen}
        onSelect={openContact}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function ContactButton({ contact, onPress }: { contact: Contact; onPress: () => void }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label={contact.name}
      onPress={onPress}
      className="items-center gap-1.5 px-0.5 active:opacity-60"
      style={{ width: CONTACT_WIDTH * Math.max(1, fontScale) }}
    >
      <Avatar name={contact.name} url={contact.avatarUrl} size={64} />
      <Text variant="caption" color="primary" numberOfLines={1}>
        {contact.name}
      </Text>
    </Pressable>
  );
}

function ContactsSkeleton() {
  return (
    <Skeleton label="Loading contacts">
      <View className="flex-row px-2">
        {Array.from({ length: SKELETON_CONTACT_COUNT }, (_, index) => (
          <View key={index} className="items-center gap-1.5" style={{ width: CONTACT_WIDTH }}>
            <View className="h-16 w-16 rounded-full bg-surface" />
            <View className="my-0.5 h-3 w-12 rounded-full bg-surface" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
