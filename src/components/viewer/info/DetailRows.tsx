import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { usePhotoLinks } from '../../../hooks/viewer/usePhotoLinks';
import type { PhotoDetails } from '../../../types/api';
import { formatNumber } from '../../../utils/formatNumber';
import { getDisplayTitle } from '../../../utils/titles';
import { Icon, type IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function DetailRows({ details }: { details: PhotoDetails }) {
  const { albums, groups, licence } = details;
  const { openAlbum, openGroup } = usePhotoLinks(details);
  const openUrl = useOpenUrl();
  const exifEntries = Object.entries(details.exif);
  const licenceUrl = licence?.url;

  return (
    <>
      <CollectionRow
        icon="albums-outline"
        title="Albums"
        items={albums.map((album) => ({ id: album.id, name: getDisplayTitle(album) }))}
        onOpen={openAlbum}
      />
      <CollectionRow icon="people-outline" title="Groups" items={groups} onOpen={openGroup} />
      {exifEntries.length > 0 && (
        <ExpandableRow icon="aperture-outline" title="All camera data">
          {exifEntries.map(([name, value]) => (
            <View key={name} accessible className="flex-row gap-3 py-1.5">
              <Text variant="secondary" className="flex-1">
                {name}
              </Text>
              <Text variant="secondary" color="primary" selectable className="flex-1 text-right">
                {value}
              </Text>
            </View>
          ))}
        </ExpandableRow>
      )}
      {licence && (
        <ListRow
          role="link"
          icon="ribbon-outline"
          title="Licence"
          subtitle={licence.name}
          onPress={licenceUrl ? () => openUrl(licenceUrl) : undefined}
          hasDivider
        />
      )}
    </>
  );
}

type RowHeading = { icon: IconName; title: string };

type CollectionRowProps = RowHeading & {
  items: { id: string; name: string }[];
  onOpen: (id: string) => void;
};

/** Opens its only item, or expands to a list of several. */
function CollectionRow({ items, onOpen, ...heading }: CollectionRowProps) {
  const [firstItem] = items;
  if (!firstItem) return null;
  if (items.length === 1) {
    const onPress = (): void => onOpen(firstItem.id);
    return <ListRow {...heading} value={firstItem.name} onPress={onPress} hasDivider />;
  }
  return (
    <ExpandableRow {...heading} value={formatNumber(items.length)}>
      {items.map(({ id, name }) => (
        <ListRow key={id} title={name} onPress={() => onOpen(id)} />
      ))}
    </ExpandableRow>
  );
}

type ExpandableRowProps = RowHeading & { value?: string; children: ReactNode };

function ExpandableRow({ children, ...row }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <View className="border-b border-border">
      <ListRow
        {...row}
        trailing={<Icon name={chevron} size={16} color="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View className="pb-2 pl-[34px]">{children}</View>}
    </View>
  );
}
