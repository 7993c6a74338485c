import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Text, View } from 'react-native';

import { Button } from '@/components/shared/buttons/Button';
import {
  hasConjunction,
  isAmbiguousEntry,
  quoteCompanyName,
  splitCompanyList,
} from '@/lib/features/preferences/companyEntries';
import {
  joinEntries,
  type PreferencesFormOutput,
  type PreferencesFormValues,
  splitEntries,
} from '@/lib/features/preferences/form';

import { EntryListField } from './EntryListField';

interface ExcludedCompaniesFieldProps {
  control: Control<PreferencesFormValues, unknown, PreferencesFormOutput>;
}

/** An entry list that asks about each entry that could be one company or several. */
export function ExcludedCompaniesField({ control }: ExcludedCompaniesFieldProps) {
  const { field } = useController({ control, name: 'excludedCompanies' });
  // The end of a list that was just split: "Meta & Amazon" or "Procter & Gamble".
  const [lastListItem, setLastListItem] = useState<string>();
  const entries = splitEntries(field.value);
  const ambiguousEntry = entries.find(
    (entry) => isAmbiguousEntry(entry) || (entry === lastListItem && hasConjunction(entry)),
  );

  function replaceAmbiguousEntry(names: string[]): void {
    const newEntries = entries.flatMap((entry) => (entry === ambiguousEntry ? names : entry));
    field.onChange(joinEntries(newEntries));
    setLastListItem(names.length > 1 ? names.at(-1) : undefined);
  }

  return (
    <View className="gap-3">
      <EntryListField
        control={control}
        name="excludedCompanies"
        label="Excluded companies"
        placeholder="Add a company"
        hint="Nothing can be sent to these. A current employer belongs here."
      />
      {ambiguousEntry !== undefined && (
        <View className="gap-3 rounded-xl bg-accent-tint p-3">
          <Text className="text-sm text-foreground">
            Is “{ambiguousEntry}” one company or several?
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="One company"
              variant="neutral"
              size="small"
              className="grow"
              onPress={() => replaceAmbiguousEntry([quoteCompanyName(ambiguousEntry)])}
            />
            <Button
              label="Several"
              variant="neutral"
              size="small"
              className="grow"
              onPress={() => replaceAmbiguousEntry(splitCompanyList(ambiguousEntry))}
            />
          </View>
        </View>
      )}
    </View>
  );
}
