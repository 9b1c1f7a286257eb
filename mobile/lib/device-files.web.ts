import type { FileLabel, LocalFile } from './local-file';

/** In memory only, so nothing is left in the browser's storage. */
const copies = new Map<string, LocalFile>();

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export function findCopy(id: string): LocalFile | null {
  return copies.get(id) ?? null;
}

export function saveCopy(id: string, label: FileLabel, bytes: ArrayBuffer): LocalFile {
  dropCopy(id);
  const file = { ...label, uri: URL.createObjectURL(new Blob([bytes], { type: label.mimeType })) };
  copies.set(id, file);
  return file;
}

export function dropCopy(id: string): void {
  const file = copies.get(id);
  if (file) URL.revokeObjectURL(file.uri);
  copies.delete(id);
}

export async function eraseCopies(): Promise<void> {
  [...copies.keys()].forEach(dropCopy);
}

export async function handOver({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const openInViewer = handOver;

export async function sizeOf(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  form.append('file', await blobAt(uri), name);
}
