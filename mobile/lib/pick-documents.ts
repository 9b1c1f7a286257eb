import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './local-file';

/** Empty when the person cancels. */
export async function pickDocuments(options: Pick<DocumentPickerOptions, 'type' | 'multiple'>): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: size,
  }));
}
