import { useState } from 'react';

import type { Contact } from '../../types/api';
import { ContactPickerSheet } from '../accounts/ContactPickerSheet';
import { Chip } from '../ui/Chip';

type ContactFilterProps = {
  accountId: string;
  owner: string;
  onSelect: (contactId: string) => void;
  isDisabled: boolean;
};

/** The owner option for one chosen contact. */
export function ContactFilter({ accountId, owner, onSelect, isDisabled }: ContactFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [contact, setContact] = useState<Contact | null>(null);
  const selectedContact = contact?.id === owner ? contact : null;

  return (
    <>
      <Chip
        role="radio"
        label={selectedContact?.name ?? 'One contact'}
        trailingIcon="chevron-down"
        isSelected={selectedContact !== null}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ContactPickerSheet
        accountId={accountId}
        isOpen={isOpen}
        selectedId={selectedContact?.id ?? null}
        onClose={() => setIsOpen(false)}
        onSelect={(chosenContact) => {
          setContact(chosenContact);
          onSelect(chosenContact.id);
        }}
      />
    </>
  );
}
