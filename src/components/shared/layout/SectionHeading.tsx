import { clsx } from 'clsx';
import { Text, View } from 'react-native';

import type { Action } from '../buttons/action';
import { TextButton } from '../buttons/TextButton';

interface SectionHeadingProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeading({ title, action, className }: SectionHeadingProps) {
  return (
    <View className={clsx('min-h-6 flex-row items-center gap-3 px-4', className)}>
      <Text role="heading" className="flex-1 text-sm font-semibold text-muted">
        {title}
      </Text>
      {action && <TextButton {...action} className="-my-2.5" />}
    </View>
  );
}
