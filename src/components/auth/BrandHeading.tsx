import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Logo } from '@/components/shared/display/Logo';

interface BrandHeadingProps {
  title: string;
  subtitle: string;
}

export function BrandHeading({ title, subtitle }: BrandHeadingProps): ReactElement {
  return (
    <View>
      <Logo />
      <Text role="heading" className="mt-6 text-[28px] font-bold leading-9 text-foreground">
        {title}
      </Text>
      <Text className="mt-1 text-base text-muted">{subtitle}</Text>
    </View>
  );
}
