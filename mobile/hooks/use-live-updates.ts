import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { listenToServer } from '@/lib/event-stream';
import { pushChannel } from '@/lib/push-channel';
import { refreshMounted } from '@/stores/cache-store';
import { probeServer } from '@/stores/connection-store';
import { syncDrafts } from '@/stores/draft-sync';
import { keepFormsAhead, loadEditorFacts, loadOfflineLists } from '@/stores/offline-copies';

import { useOnline } from './use-online';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function refreshLists(): void {
  void refreshMounted();
  loadOfflineLists();
}

/** Keeps the cache in step with the server while the app is in front and online, and catches up when it is again. */
export function useLiveUpdates(): void {
  const online = useOnline();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');

  useEffect(() => keepFormsAhead(), []);

  useEffect(() => {
    if (!online || !inFront) return;
    // Not left to the stream's first event, since some networks block streams.
    refreshLists();
    loadEditorFacts();
    void syncDrafts();
    return listenToServer({
      onEvent(event) {
        refreshLists();
        pushChannel.hear(event);
      },
      onBroken: probeServer,
    });
  }, [online, inFront]);
}
