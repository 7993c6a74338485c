import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { Overlay } from '@/components/shared/overlays/Overlay';
import {
  type RemoteFile,
  useRemoteFileMutation,
  useRemoteImageSourceQuery,
} from '@/lib/features/files/remoteFiles';

import { ZoomableView } from './ZoomableView';

export function ImageViewer({ file, onClose }: { file: RemoteFile; onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const source = useRemoteImageSourceQuery(file.path).data;
  const shareMutation = useRemoteFileMutation('share');

  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 p-2">
          <IconButton label="Close photo" icon="close" color="foreground" onPress={onClose} />
          <Text
            role="heading"
            numberOfLines={1}
            className="flex-1 text-center text-base font-semibold text-foreground"
          >
            {file.name}
          </Text>
          <IconButton
            label="Share photo"
            icon="share-outline"
            disabled={shareMutation.isPending}
            onPress={() => shareMutation.mutate(file)}
          />
        </View>
        <ZoomableView>
          <Image
            source={source}
            alt={file.name}
            contentFit="contain"
            // Downscaling to the view's size would blur the image when it is zoomed.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      </View>
    </Overlay>
  );
}
