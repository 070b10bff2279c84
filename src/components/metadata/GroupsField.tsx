import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useAllGroups } from '../../hooks/library/useCompleteLists';
import type { MetadataControl } from '../../hooks/metadata/useMetadataForm';
import type { GroupReference } from '../../services/photos/metadataSchema';
import { includesId, listSelectedFirst, summarizeNames, toggleItem } from '../../utils/selection';
import { formatGroupSummary } from '../../utils/summaries';
import { PickerList } from '../pickers/PickerList';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/FieldError';

type GroupsFieldProps = {
  control: MetadataControl;
  accountId: string;
  /** "this photo" or "these photos". */
  subject: string;
};

export function GroupsField({ control, accountId, subject }: GroupsFieldProps) {
  const { field: groups, fieldState } = useController({ control, name: 'groups' });
  const privacy = useWatch({ control, name: 'privacy' });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const isNonPublicInGroup = groups.value.length > 0 && privacy !== null && privacy !== 'public';

  return (
    <>
      <ListRow
        icon="people-outline"
        title="Groups"
        value={summarizeNames(groups.value.map((group) => group.name))}
        onPress={() => setIsOpen(true)}
        hasDivider
      />
      <FieldError message={fieldState.error?.message} />
      {isNonPublicInGroup && (
        <Banner
          icon="eye-outline"
          message={`Group members will see ${subject}, whatever you choose under “Who can see this”.`}
          className="mt-2.5"
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Groups"
        headerRight={<Button label="Done" variant="plain" onPress={closeSheet} className="-mr-4" />}
        hasList
      >
        <GroupPicker accountId={accountId} groups={groups.value} onChange={groups.onChange} />
      </Sheet>
    </>
  );
}

type GroupPickerProps = {
  accountId: string;
  groups: GroupReference[];
  onChange: (groups: GroupReference[]) => void;
};

function GroupPicker({ accountId, groups, onChange }: GroupPickerProps) {
  const list = useAllGroups(accountId);
  const [initialGroups] = useState(groups);
  return (
    <PickerList
      list={{ ...list, items: listSelectedFirst(list.items, initialGroups) }}
      getName={(group) => group.name}
      filterLabel="Find a group"
      emptyMessage="Groups that you join appear here."
      renderRow={(group) => (
        <ListRow
          role="checkbox"
          leading={<Avatar name={group.name} url={group.iconUrl} size={48} />}
          title={group.name}
          subtitle={group.canPost ? formatGroupSummary(group) : 'Not accepting photos'}
          isChecked={includesId(groups, group.id)}
          // A photo can still be taken out of a group that accepts no more.
          isDisabled={!group.canPost && !includesId(initialGroups, group.id)}
          onPress={() => onChange(toggleItem(groups, { id: group.id, name: group.name }))}
        />
      )}
    />
  );
}
