import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type CategoryTab<Key extends string> = {
  key: Key;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
};

type CategoryTabsProps<Key extends string> = {
  tabs: CategoryTab<Key>[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
};

export function CategoryTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: CategoryTabsProps<Key>) {
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-1.5">
          {tabs.map((tab) => (
            <TabButton
              key={tab.key}
              tab={tab}
              isSelected={tab.key === selectedKey}
              onPress={() => onSelect(tab.key)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type TabButtonProps = { tab: CategoryTab<string>; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="max-w-[78px] grow items-center px-1 active:opacity-60"
    >
      <View
        className={`h-9 w-12 items-center justify-center rounded-xl ${isSelected ? 'bg-highlight' : 'bg-surface'}`}
      >
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          size={20}
          color={isSelected ? 'on-highlight' : 'secondary'}
        />
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        className={`border-b-2 pb-1.5 pt-1 font-medium ${isSelected ? 'border-primary' : 'border-transparent'}`}
      >
        {tab.label}
      </Text>
    </Pressable>
  );
}
