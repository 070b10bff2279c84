import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { SearchCriteria } from '../../services/photos/photoSource';
import type { Account } from '../../types/api';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { ContactFilter } from './ContactFilter';
import { SearchAreaSheet } from './SearchAreaSheet';

const OWNER_OPTIONS = [
  { owner: 'anyone', label: 'Anyone' },
  { owner: 'me', label: 'Me' },
  { owner: 'contacts', label: 'My contacts' },
];

type SearchFiltersProps = {
  /** Null for a guest, who can only search everyone's photos. */
  account: Account | null;
  criteria: SearchCriteria;
  onChange: (changes: Partial<SearchCriteria>) => void;
  isDisabled: boolean;
};

export function SearchFilters({ account, criteria, onChange, isDisabled }: SearchFiltersProps) {
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const closeSheet = () => setIsAreaSheetOpen(false);
  const { area } = criteria;

  return (
    <View className="pb-2 pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          icon={area ? 'location' : 'location-outline'}
          label={area ? `${area.radiusKm} km` : 'Location'}
          accessibilityLabel={area ? `Location, within ${area.radiusKm} km` : 'Location'}
          isSelected={area !== null}
          isDisabled={isDisabled}
          onPress={() => setIsAreaSheetOpen(true)}
        />
        <View role="radiogroup" aria-label="Owner" className="flex-row gap-2">
          {OWNER_OPTIONS.map(({ owner, label }) => (
            <Chip
              key={owner}
              role="radio"
              label={label}
              isSelected={criteria.owner === owner}
              isDisabled={isDisabled || (!account && owner !== 'anyone')}
              onPress={() => onChange({ owner })}
            />
          ))}
          {account && (
            <ContactFilter
              accountId={account.id}
              owner={criteria.owner}
              isDisabled={isDisabled}
              onSelect={(owner) => onChange({ owner })}
            />
          )}
        </View>
      </ScrollView>
      <Text variant="caption" numberOfLines={2} className="px-4">
        {account
          ? `Searching Flickr as ${account.displayName}`
          : 'Sign in to Flickr to search your own or your contacts’ photos.'}
      </Text>
      <SearchAreaSheet
        isOpen={isAreaSheetOpen}
        onClose={closeSheet}
        area={area}
        onSubmit={(nextArea) => {
          closeSheet();
          onChange({ area: nextArea });
        }}
      />
    </View>
  );
}
