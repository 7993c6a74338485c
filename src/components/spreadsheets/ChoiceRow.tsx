import { useState } from 'react';

import type { Option } from '@/components/shared/buttons/ChipGroup';
import { ListRow } from '@/components/shared/layout/ListRow';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';

interface ChoiceRowProps<Value> {
  label: string;
  value: Value | null;
  options: (Option<Value> & { description?: string })[];
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ label, value, options, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          description: option.description,
          isSelected: option === selectedOption,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
