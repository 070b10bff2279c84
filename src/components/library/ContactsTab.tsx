import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAllContacts } from '../../hooks/library/useCompleteLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import type { Contact } from '../../types/api';
import { ContactPickerSheet } from '../accounts/ContactPickerSheet';
import { PhotoGrid } from '../grid/PhotoGrid';
import { ListCell } from '../lists/ListCell';
import { Avatar } from '../ui/Avatar';
import type { EmptyStateProps } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const NO_PHOTOS: EmptyStateProps = {
  icon: 'person-outline',
  title: 'No recent photos',
  message: 'New photos from the people that you follow appear here.',
};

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
  const openContact = ({ id }: Contact): void =>
    navigation.push('Person', { accountId, personId: id });
  const hasNoContacts = contacts.status === 'success' && contacts.items.length === 0;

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
      <PhotoGrid source={source} empty={NO_PHOTOS} header={hasNoContacts ? undefined : header} />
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
  return (
    <Pressable
      role="button"
      aria-label={contact.name}
      onPress={onPress}
      className="w-20 items-center gap-1.5 px-0.5 active:opacity-60"
    >
      <Avatar name={contact.name} url={contact.avatarUrl} size={64} />
      <Text variant="caption" color="primary" numberOfLines={1}>
        {contact.name}
      </Text>
    </Pressable>
  );
}
