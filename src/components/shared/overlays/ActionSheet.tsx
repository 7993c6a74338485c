import { View } from 'react-native';

import type { Action } from '../buttons/action';
import { Icon } from '../display/Icon';
import { ListRow } from '../layout/ListRow';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu in a sheet. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(({ onPress, isSelected, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            trailing={isSelected ? <SelectedMark /> : null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

function SelectedMark() {
  return (
    <View role="img" aria-label="Selected">
      <Icon name="checkmark" size={22} color="accent" />
    </View>
  );
}
