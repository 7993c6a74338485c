import { View } from 'react-native';

import { Icon } from '@/components/shared/display/Icon';

import { MarqueeText } from './MarqueeText';

export function BannerText({ text }: { text: string }) {
  return (
    <View className="pointer-events-none min-h-11 flex-1 flex-row items-center gap-2">
      <Icon name="megaphone" size={16} color="accent" />
      <View className="flex-1">
        <MarqueeText text={text} />
      </View>
    </View>
  );
}
