import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createUploadQueue, type Upload, type UploadQueue } from '@/stores/upload-queue';

/** The files that one editor has yet to attach. Leaving the editor stops them. */
export function useUploadQueue(): [Upload[], UploadQueue] {
  const [queue] = useState(createUploadQueue);
  useEffect(() => queue.clear, [queue]);
  return [useStore(queue.store, (state) => state.uploads), queue];
}
