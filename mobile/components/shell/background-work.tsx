import { formEndpoints, profileEndpoints } from '@hr-approval/core';
import { useEffect } from 'react';

import { hideToast, showToast } from '@/components/ui';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOnline } from '@/hooks/use-online';
import { usePush } from '@/hooks/use-push';
import { useResource } from '@/hooks/use-resource';
import { pushChannel } from '@/lib/push-channel';
import { cacheKey, useCacheStore } from '@/stores/cache-store';
import { usePreferencesStore } from '@/stores/preferences-store';

import { preloadScreens } from './deferred-parts';

const inboxKey = cacheKey(formEndpoints.list, { query: { inbox: '1' } });

/** What runs for as long as someone is signed in, whichever screen they are on. */
export function BackgroundWork(): null {
  const me = useResource(profileEndpoints.me, {}).data;
  const language = me?.locale;
  const isAdmin = me?.roles.includes('admin') ?? false;
  const online = useOnline();
  const firstScreenRead = useCacheStore(({ entries }) => me !== undefined && inboxKey in entries);

  useLiveUpdates();
  usePush();

  useEffect(() => {
    if (online && firstScreenRead) preloadScreens(isAdmin);
  }, [online, firstScreenRead, isAdmin]);

  useEffect(() => {
    if (language) usePreferencesStore.setState({ language });
  }, [language]);

  useEffect(() => {
    const stop = pushChannel.onReceive((push) =>
      showToast({ tone: 'info', title: push.title, onPress: () => pushChannel.open(push) }),
    );
    return () => {
      stop();
      hideToast();
    };
  }, []);

  return null;
}
