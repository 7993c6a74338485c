import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="mx-4 rounded-2xl bg-surface px-4 py-0.5 shadow-sm">
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </View>
  );
}
