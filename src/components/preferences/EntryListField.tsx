import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/shared/buttons/Chip';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { FieldFrame } from '@/components/shared/forms/FieldFrame';
import type { FieldProps } from '@/components/shared/forms/fieldProps';
import { joinEntries, splitEntries } from '@/lib/features/preferences/form';
import { useThemeColors } from '@/theme/useThemeColors';

// An empty input is one line high. With text, it grows by itself.
const FIELD_PADDING = 20;
const LINE_HEIGHT = 24;

/** Edits a value with one entry per line: a chip for each entry, and an input for the last line. */
export function EntryListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder,
}: FieldProps<Values, Output> & { placeholder: string }) {
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text: string = field.value;
  const draftStart = text.lastIndexOf('\n') + 1;
  const entries = splitEntries(text.slice(0, draftStart));
  const draft = text.slice(draftStart);

  function addDraft(): void {
    field.onChange(joinEntries(splitEntries(text)));
  }

  function removeEntry(removedEntry: string): void {
    const otherEntries = entries.filter((entry) => entry !== removedEntry);
    field.onChange(joinEntries(otherEntries, draft));
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isFocused={isFocused}>
      <View className="flex-1">
        {entries.length > 0 && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            {entries.map((entry) => (
              <Chip
                key={entry}
                label={entry}
                isSelected
                isRemovable
                onPress={() => removeEntry(entry)}
              />
            ))}
          </View>
        )}
        <View className="flex-row items-center">
          <TextInput
            ref={ref}
            accessibilityLabel={label}
            placeholder={placeholder}
            placeholderTextColor={colors.muted}
            value={draft}
            onChangeText={(newDraft) => field.onChange(joinEntries(entries, newDraft))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={addDraft}
            submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
            // A single-line input would join the lines of a pasted list into one entry.
            multiline
            style={draft === '' && { height: FIELD_PADDING + LINE_HEIGHT * fontScale }}
            returnKeyType="done"
            autoCapitalize="words"
            autoCorrect={false}
            className="min-h-11 min-w-0 flex-1 px-0 py-2.5 text-[16px] text-foreground"
          />
          <IconButton
            label={`Add to ${label.toLowerCase()}`}
            icon="add-circle"
            disabled={draft.trim() === ''}
            onPress={addDraft}
            className="-mr-2.5"
          />
        </View>
      </View>
    </FieldFrame>
  );
}
