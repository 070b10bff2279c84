import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

type RecentSearchListProps = {
  searches: string[];
  onSelect: (text: string) => void;
  onClear: () => void;
};

export function RecentSearchList({ searches, onSelect, onClear }: RecentSearchListProps) {
  if (searches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent"
        action={{
          label: 'Clear',
          accessibilityLabel: 'Clear recent searches',
          isImmediate: true,
          onPress: onClear,
        }}
      />
      {searches.map((text) => (
        <ListRow
          key={text}
          icon="time-outline"
          title={text}
          trailing={null}
          onPress={() => onSelect(text)}
        />
      ))}
    </>
  );
}
