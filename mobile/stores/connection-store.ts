import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { onReachability, send } from '@/lib/http';
import { serverAddress } from '@/lib/server-address';

const probeEveryMs = 3000;
const probeTimeoutMs = 8000;

/** Online means that our server answers, whatever the phone says of its network. */
export const useConnectionStore = create<{ online: boolean }>(() => ({ online: true }));

const healthUrl = (): string => `${serverAddress()}/health`;

export function probeServer(): void {
  send(healthUrl(), { cache: 'no-store' }, probeTimeoutMs).catch(() => useConnectionStore.setState({ online: false }));
}

/** Keeps `online` true to life until the returned function is called. */
export function watchConnection(): () => void {
  onReachability((online) => useConnectionStore.setState({ online }));
  NetInfo.configure({
    reachabilityUrl: healthUrl(),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const seemsOnline = isConnected !== false && isInternetReachable !== false;
    if (seemsOnline !== useConnectionStore.getState().online) probeServer();
  });
  const timer = setInterval(() => {
    if (!useConnectionStore.getState().online) probeServer();
  }, probeEveryMs);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
