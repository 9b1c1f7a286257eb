import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileLabel, LocalFile } from './local-file';

const copiesFolder = 'downloads';
/** Where Expo's modules leave their copies of what was picked. */
const pickerFolders = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

// A folder for each copy lets the file keep its own name, which the device's viewer shows.
const copyAt = (id: string, name: string): File =>
  new File(Paths.cache, copiesFolder, id, name.replace(/["*:<>?[\]^`{|}]/g, '_'));

function removeFolder(...path: string[]): void {
  const folder = new Directory(Paths.cache, ...path);
  if (folder.exists) folder.delete();
}

export function findCopy(id: string, label: FileLabel & { sizeBytes: number }): LocalFile | null {
  const file = copyAt(id, label.name);
  return file.exists && file.size === label.sizeBytes ? { ...label, uri: file.uri } : null;
}

export function saveCopy(id: string, label: FileLabel, bytes: ArrayBuffer): LocalFile {
  const file = copyAt(id, label.name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  return { ...label, uri: file.uri };
}

export function dropCopy(id: string): void {
  removeFolder(copiesFolder, id);
}

export async function eraseCopies(): Promise<void> {
  for (const name of [copiesFolder, ...pickerFolders]) removeFolder(name);
}

/** Offers the file to other apps, to keep or to send on. */
export function handOver({ uri, name, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

const grantReadPermission = 1;

/** iOS's share sheet previews a file. Android's lists only apps that send one on, so there it is the last resort. */
export function openInViewer(file: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return handOver(file);
  const intent = { data: new File(file.uri).contentUri, type: file.mimeType, flags: grantReadPermission };
  return startActivityAsync('android.intent.action.VIEW', intent).then(
    () => undefined,
    () => handOver(file),
  );
}

export async function sizeOf(uri: string): Promise<number> {
  return new File(uri).size;
}

/** React Native reads a part of this shape straight from the disk. */
export async function appendFile(form: FormData, { uri, name, mimeType }: LocalFile): Promise<void> {
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
}
