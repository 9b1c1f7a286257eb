import { notificationEndpoints } from '@hr-approval/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { callApi } from '@/lib/api';
import { pushChannel, type Push } from '@/lib/push-channel';
import { refreshMounted } from '@/stores/cache-store';

import { useOnline } from './use-online';

function followPush({ id, formId }: Push): void {
  if (formId) router.navigate(`/form/${formId}`);
  // If this fails the notification simply stays unread.
  if (id) callApi(notificationEndpoints.markRead, { body: { ids: [id] } }).then(refreshMounted, () => {});
}

/** Registers this device, and leads an opened notification to its form. */
export function usePush(): void {
  const online = useOnline();

  useEffect(() => pushChannel.onOpen(followPush), []);

  useEffect(() => {
    if (!online) return;
    pushChannel
      .register()
      .then((token) => callApi(notificationEndpoints.savePushToken, { body: { token, platform: Platform.OS } }))
      // The live channel works without it, and it is sent again with the next connection.
      .catch(() => {});
  }, [online]);
}
