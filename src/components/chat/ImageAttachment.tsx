import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet } from 'react-native';

import { type RemoteFile, useRemoteImageSourceQuery } from '@/lib/features/files/remoteFiles';

import { BubbleCard } from './BubbleCard';
import { ImageViewer } from './ImageViewer';

const PREVIEW_WIDTH = 224;
const MIN_PREVIEW_HEIGHT = 96;
const MAX_PREVIEW_HEIGHT = 300;

interface ImageAttachmentProps extends AccessibilityProps {
  file: RemoteFile;
  aspectRatio: number;
  isOwn: boolean;
}

export function ImageAttachment({
  file,
  aspectRatio,
  isOwn,
  ...accessibilityProps
}: ImageAttachmentProps) {
  const sourceQuery = useRemoteImageSourceQuery(file.path);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (hasLoadFailed || sourceQuery.isLoadingError) {
    return (
      <BubbleCard
        icon="image-outline"
        title="Couldn’t load this photo"
        description="Tap to retry"
        isOwn={isOwn}
        onPress={() => sourceQuery.refetch().then(() => setHasLoadFailed(false))}
        {...accessibilityProps}
      />
    );
  }

  return (
    <>
      <ImagePreview
        source={sourceQuery.data}
        aspectRatio={aspectRatio}
        onPress={() => setIsViewerOpen(true)}
        onError={() => setHasLoadFailed(true)}
        {...accessibilityProps}
      />
      {isViewerOpen && <ImageViewer file={file} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

interface ImagePreviewProps extends AccessibilityProps {
  source?: ImageSource;
  aspectRatio?: number;
  onPress?: () => void;
  onError?: () => void;
}

/** Has its final height before the image loads, so that the list does not move. */
export function ImagePreview({
  source,
  aspectRatio = 1,
  onPress,
  onError,
  ...accessibilityProps
}: ImagePreviewProps) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label="Photo"
      onPress={onPress}
      className="bg-neutral active:opacity-80"
      style={{
        minWidth: PREVIEW_WIDTH,
        height: PREVIEW_WIDTH / aspectRatio,
        minHeight: MIN_PREVIEW_HEIGHT,
        maxHeight: MAX_PREVIEW_HEIGHT,
      }}
      {...accessibilityProps}
    >
      <Image source={source} onError={onError} style={StyleSheet.absoluteFill} />
    </Pressable>
  );
}
