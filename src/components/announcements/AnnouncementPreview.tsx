import { View } from 'react-native';

import { FieldFrame } from '@/components/shared/forms/FieldFrame';

import { BannerText } from './BannerText';

export function AnnouncementPreview({ text }: { text: string }) {
  return (
    <FieldFrame label="Preview" isUnderlined={false}>
      <View className="flex-row rounded-xl bg-accent-tint px-3">
        <BannerText text={text.trim() || 'Your announcement appears here.'} />
      </View>
    </FieldFrame>
  );
}
