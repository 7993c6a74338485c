import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { LocalFile } from '../files';
import { getCacheDirectory } from './fileDirectories';

const MAX_IMAGE_WIDTH = 2048;
const JPEG_QUALITY = 0.85;

/** Moves the file out of its library's own cache, so that `clearCache` deletes it. */
async function moveToCache(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const file = new File(uri);
  await file.move(getCacheDirectory());
  // The pickers report no size, or the size before compression.
  return { uri: file.uri, name, mimeType, size: file.size };
}

/** Encodes the pixels alone, which converts HEIC and drops EXIF with its location. */
async function encodeJpeg(asset: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_IMAGE_WIDTH) context.resize({ width: MAX_IMAGE_WIDTH });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

export async function pickImage(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const jpegUri = await encodeJpeg(asset).finally(() => new File(asset.uri).delete());
  const baseName = asset.fileName?.replace(/\.[^.]*$/, '') || 'Photo';
  return moveToCache(jpegUri, `${baseName}.jpg`, 'image/jpeg');
}

export async function pickDocument(mimeTypes: readonly string[]): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes] });
  const asset = assets?.[0];
  if (!asset) return null;

  return moveToCache(asset.uri, asset.name, asset.mimeType ?? 'application/octet-stream');
}
