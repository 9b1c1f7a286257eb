/** A file on this device: in a browser, behind a `blob:` address. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes?: number;
}

export type FileLabel = Pick<LocalFile, 'name' | 'mimeType'>;
