import { useAllContacts } from '../../hooks/library/useCompleteLists';
import type { Contact } from '../../types/api';
import { PickerList } from '../pickers/PickerList';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

type ContactListProps = {
  accountId: string;
  /** Makes the rows a single choice; null when nobody is chosen. Omit it for plain rows. */
  selectedId?: string | null;
  onSelect: (contact: Contact) => void;
};

type ContactPickerSheetProps = ContactListProps & { isOpen: boolean; onClose: () => void };

/** Lists all of an account's contacts with a name filter, and closes when one is chosen. */
export function ContactPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...props
}: ContactPickerSheetProps) {
  function selectContact(contact: Contact): void {
    onClose();
    onSelect(contact);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Contacts" hasList>
      <ContactList {...props} onSelect={selectContact} />
    </Sheet>
  );
}

function ContactList({ accountId, selectedId, onSelect }: ContactListProps) {
  const list = useAllContacts(accountId);
  const isChoice = selectedId !== undefined;
  return (
    <PickerList
      list={list}
      getName={(contact) => contact.name}
      filterLabel="Find a contact"
      emptyMessage="People that you follow appear here."
      renderRow={(contact) => (
        <ListRow
          role={isChoice ? 'radio' : 'button'}
          isChecked={isChoice ? contact.id === selectedId : undefined}
          leading={<Avatar name={contact.name} url={contact.avatarUrl} />}
          title={contact.name}
          onPress={() => onSelect(contact)}
        />
      )}
    />
  );
}
