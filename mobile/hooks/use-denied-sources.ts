import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type AttachmentSource, deniedSources } from '@/lib/attachment-sources';

/** Looks again when the person comes back from the device's settings. The function notes a refusal made just now. */
export function useDeniedSources(): [AttachmentSource[], (source: AttachmentSource) => void] {
  const [denied, setDenied] = useState<AttachmentSource[]>([]);
  useEffect(() => {
    const look = (): void => void deniedSources().then(setDenied, () => setDenied([]));
    look();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => subscription.remove();
  }, []);
  return [denied, (source) => setDenied((others) => [...others, source])];
}
