import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { sizeOf } from './device-files';
import type { LocalFile } from './local-file';

const longestSide = 1600;
const aimBytes = 900 * 1024;
const qualitySteps = [0.82, 0.68, 0.55];

async function asSmallJpeg(photo: LocalFile): Promise<LocalFile> {
  const editor = ImageManipulator.manipulate(photo.uri);
  // Loading turns the pixels upright, so these sides can be trusted where the picker's cannot.
  let image = await editor.renderAsync();
  if (Math.max(image.width, image.height) > longestSide) {
    const side = image.width > image.height ? { width: longestSide } : { height: longestSide };
    image.release();
    image = await editor.resize(side).renderAsync();
  }
  let shrunk = photo;
  for (const compress of qualitySteps) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const sizeBytes = await sizeOf(uri);
    shrunk = { uri, sizeBytes, name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
    if (sizeBytes <= aimBytes) break;
  }
  image.release();
  editor.release();
  return shrunk;
}

/** An upright JPEG without the camera's location. A small PNG, or a photo that the device cannot decode, goes as it is. */
export async function shrinkPhoto(photo: LocalFile): Promise<LocalFile> {
  if (photo.mimeType === 'image/png' && (photo.sizeBytes ?? Infinity) <= aimBytes) return photo;
  return asSmallJpeg(photo).catch(() => photo);
}
