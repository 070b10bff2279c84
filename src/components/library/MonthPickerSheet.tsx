import { Pressable, View } from 'react-native';

import { formatMonth } from '../../utils/formatDate';
import { listYears, type MonthOption } from '../../utils/months';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';

const shortMonthFormat = new Intl.DateTimeFormat('en-GB', { month: 'short' });

type MonthPickerSheetProps = {
  isOpen: boolean;
  firstAddedAt: string;
  lastAddedAt: string;
  /** Null stands for the newest photos. */
  selectedMonth: Date | null;
  onSelect: (month: Date | null) => void;
  onClose: () => void;
};

export function MonthPickerSheet({
  isOpen,
  firstAddedAt,
  lastAddedAt,
  selectedMonth,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Jump to a month"
      headerRight={<Chip label="Newest" icon="arrow-up" onPress={() => onSelect(null)} />}
      hasList
    >
      <SheetList
        data={listYears(new Date(firstAddedAt), new Date(lastAddedAt))}
        keyExtractor={({ year }) => String(year)}
        renderItem={({ item: { year, months } }) => (
          <View className="pb-3">
            <Text role="heading" variant="strong" className="py-2">
              {year}
            </Text>
            <View className="-mx-1 flex-row flex-wrap">
              {months.map((month) => (
                <MonthButton
                  key={month.start.getMonth()}
                  month={month}
                  isSelected={month.start.getTime() === selectedMonth?.getTime()}
                  onPress={() => onSelect(month.start)}
                />
              ))}
            </View>
          </View>
        )}
      />
    </Sheet>
  );
}

type MonthButtonProps = { month: MonthOption; isSelected: boolean; onPress: () => void };

function MonthButton({ month, isSelected, onPress }: MonthButtonProps) {
  return (
    <View className="w-1/4 p-1">
      <Pressable
        role="radio"
        aria-label={formatMonth(month.start)}
        aria-checked={isSelected}
        disabled={!month.isInRange}
        onPress={onPress}
        className={`min-h-11 items-center justify-center rounded-xl active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-surface'} ${month.isInRange ? '' : 'opacity-30'}`}
      >
        <Text variant="label" color={isSelected ? 'background' : 'primary'}>
          {shortMonthFormat.format(month.start)}
        </Text>
      </Pressable>
    </View>
  );
}
