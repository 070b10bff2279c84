import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { MetadataControl } from '../../hooks/metadata/useMetadataForm';
import { PRIVACY_LABELS, PRIVACY_LEVELS } from '../../services/photos/privacy';
import type { Privacy } from '../../types/api';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/FieldError';

const LABEL = 'Who can see this';
const PRIVACY_ICONS: Record<Privacy, IconName> = {
  private: 'lock-closed-outline',
  family: 'home-outline',
  friends: 'person-outline',
  friendsFamily: 'people-outline',
  public: 'globe-outline',
};

export function PrivacyField({ control }: { control: MetadataControl }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'privacy' });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={PRIVACY_ICONS[value ?? 'private']}
        title={LABEL}
        value={value ? PRIVACY_LABELS[value] : 'Choose'}
        onPress={() => setIsOpen(true)}
        hasDivider
      />
      <FieldError message={fieldState.error?.message} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={LABEL}>
        <View role="radiogroup" aria-label={LABEL}>
          {PRIVACY_LEVELS.map((privacy) => (
            <ListRow
              key={privacy}
              role="radio"
              icon={PRIVACY_ICONS[privacy]}
              title={PRIVACY_LABELS[privacy]}
              isChecked={privacy === value}
              onPress={() => {
                onChange(privacy);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
