import { Pressable, TextInput, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { Icon } from './Icon';

const MAX_SEARCH_TEXT_LENGTH = 255;

type SearchFieldProps = {
  /** Shown as the placeholder and read as the label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called with the text on the keyboard's search key, and with '' when the field is cleared. */
  onSubmit?: (text: string) => void;
  isDisabled?: boolean;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  isDisabled = false,
}: SearchFieldProps) {
  const colors = useThemeColors();
  const clearText = (): void => {
    onChangeText('');
    onSubmit?.('');
  };

  return (
    <View
      className={`min-h-12 flex-row items-center rounded-xl border border-border pl-3.5 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name="search-outline" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.(value)}
        readOnly={isDisabled}
        aria-disabled={isDisabled}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2.5 text-[16px] text-primary outline-none"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear text"
          onPress={clearText}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={18} color="secondary" />
        </Pressable>
      )}
    </View>
  );
}
