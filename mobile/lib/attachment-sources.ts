import { attachmentTypes } from '@hr-approval/core';
import { format } from 'date-fns/format';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { LocalFile } from './local-file';
import { pickDocuments } from './pick-documents';
import { shrinkPhoto } from './shrink-photo';

export const attachmentSources = ['camera', 'library', 'files'] as const;
export type AttachmentSource = (typeof attachmentSources)[number];

/** The sources that only the device's settings can allow again. */
export async function deniedSources(): Promise<AttachmentSource[]> {
  const [camera, library] = await Promise.all([
    ImagePicker.getCameraPermissionsAsync(),
    ImagePicker.getMediaLibraryPermissionsAsync(),
  ]);
  const permissions = { camera, library };
  return (['camera', 'library'] as const).filter(
    (source) => permissions[source].status === 'denied' && !permissions[source].canAskAgain,
  );
}

async function shrinkAll({ assets }: ImagePicker.ImagePickerResult, keepNames: boolean): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const { uri, fileName, mimeType = 'image/jpeg', fileSize } of assets ?? []) {
    const name = (keepNames && fileName) || `${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
    photos.push(await shrinkPhoto({ uri, name, mimeType, sizeBytes: fileSize }));
  }
  return photos;
}

/** Empty when the person cancels. The system's photo picker hands over only what is chosen, so it asks for nothing. */
export async function pickFrom(source: AttachmentSource, room: number): Promise<LocalFile[] | 'denied'> {
  if (source === 'files') {
    // Browsers on Windows know HEIC only by its ending.
    const endings = Platform.OS === 'web' ? Object.values(attachmentTypes).flat() : [];
    const type = [...Object.keys(attachmentTypes), ...endings.map((ending) => `.${ending}`)];
    return pickDocuments({ type, multiple: true });
  }
  if (source === 'library') {
    const options = { allowsMultipleSelection: true, selectionLimit: room };
    return shrinkAll(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], ...options }), true);
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return shrinkAll(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), false);
}
