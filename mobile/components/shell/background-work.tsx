import { profileEndpoints } from '@hr-approval/core';
import { useEffect } from 'react';

import { hideToast, showToast } from '@/components/ui';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { usePush } from '@/hooks/use-push';
import { useResource } from '@/hooks/use-resource';
import { pushChannel } from '@/lib/push-channel';
import { usePreferencesStore } from '@/stores/preferences-store';

/** What runs for as long as someone is signed in, whichever screen they are on. */
export function BackgroundWork(): null {
  const language = useResource(profileEndpoints.me, {}).data?.locale;

  useLiveUpdates();
  usePush();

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
