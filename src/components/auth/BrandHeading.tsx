import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Logo } from '@/components/shared/display/Logo';

interface BrandHeadingProps {
  title: string;
  subtitle: string;
  hasLogo?: boolean;
}

export function BrandHeading({ title, subtitle, hasLogo = true }: BrandHeadingProps): ReactElement {
  return (
    <View>
      {hasLogo && (
        <View className="mb-6">
          <Logo />
        </View>
      )}
      <Text role="heading" className="text-[28px] font-bold leading-9 text-foreground">
        {title}
      </Text>
      <Text className="mt-1 text-base text-muted">{subtitle}</Text>
    </View>
  );
}
