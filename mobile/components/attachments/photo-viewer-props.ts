import type { LocalFile } from '@/lib/local-file';

export interface PhotoViewerProps {
  photo: LocalFile;
  onClose(): void;
}
