import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import type { MetadataControl } from '../../hooks/metadata/useMetadataForm';
import { useThemeColors } from '../../hooks/useThemeColors';
import { isTagInputComplete, mergeTags, parseTags } from '../../services/photos/tags';
import { Chip } from '../ui/Chip';
import { FieldFrame } from '../ui/FieldFrame';

export function TagsField({ control }: { control: MetadataControl }) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name: 'tags' });
  const { chips, text } = value;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  function commitText(typedText: string): void {
    onChange({ chips: mergeTags(chips, parseTags(typedText)), text: '' });
  }

  function changeText(typedText: string): void {
    if (isTagInputComplete(typedText)) commitText(typedText);
    else onChange({ chips, text: typedText });
  }

  return (
    <FieldFrame label="Tags" error={fieldState.error?.message} isFocused={isFocused}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {chips.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            trailingIcon="close"
            accessibilityLabel={`Remove tag ${tag}`}
            onPress={() => onChange({ chips: chips.filter((chip) => chip !== tag), text })}
          />
        ))}
        <TextInput
          ref={ref}
          aria-label="Tags"
          placeholder={chips.length === 0 ? 'Separate tags with commas' : 'Add a tag'}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => commitText(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // On iOS a single-line field turns pasted line breaks into spaces, which join the tags.
          multiline
          numberOfLines={1}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="none"
          className="min-h-11 w-24 grow px-0 py-3 text-[16px] text-primary outline-none"
        />
      </View>
    </FieldFrame>
  );
}
