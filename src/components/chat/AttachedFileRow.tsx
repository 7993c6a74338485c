import { Image } from 'expo-image';
import { Text, View } from 'react-native';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { Icon } from '@/components/shared/display/Icon';
import type { LocalFile } from '@/lib/device';
import { isImageType } from '@/lib/features/files/attachmentRules';
import { describeFile } from '@/lib/features/files/fileTypes';

/** The file that the composer will send. */
export function AttachedFileRow({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  return (
    <View className="mx-4 mt-3 flex-row items-center gap-3 rounded-2xl bg-subtle py-2 pl-3 pr-1">
      {isImageType(file.mimeType) ? (
        <Image source={{ uri: file.uri }} style={{ width: 44, height: 44, borderRadius: 8 }} />
      ) : (
        <Icon name="document-text" size={28} color="accent" />
      )}
      <View className="flex-1">
        <Text numberOfLines={1} className="text-base font-medium text-foreground">
          {file.name}
        </Text>
        <Text className="text-sm text-secondary">{describeFile(file.mimeType, file.size)}</Text>
      </View>
      <IconButton label="Remove attachment" icon="close" color="secondary" onPress={onRemove} />
    </View>
  );
}
