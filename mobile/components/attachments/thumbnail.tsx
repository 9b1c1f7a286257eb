import type { Attachment } from '@hr-approval/core';
import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { copyOfAttachment } from '@/stores/file-copies';

const size = 48;

/** Only iOS is sure to decode HEIC. Elsewhere it goes to the device's viewer, as documents do. */
export function isViewable({ mimeType }: Attachment): boolean {
  return mimeType.startsWith('image/') && (mimeType !== 'image/heic' || Platform.OS === 'ios');
}

export function FileTile({ mimeType }: { mimeType: string }): ReactElement {
  if (mimeType.startsWith('image/')) return <IconTile name="image" tone="neutral" size={size} />;
  if (mimeType === 'application/pdf') return <IconTile name="picture-as-pdf" size={size} />;
  return <IconTile name="description" tone="info" size={size} />;
}

/** The picture itself once it is on the device, and an icon until then. */
export function Thumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const online = useOnline();
  const [uri, setUri] = useState<string | null>(null);
  const load = useEffectEvent(() => {
    if (!isViewable(attachment)) return;
    copyOfAttachment(attachment).then(
      (copy) => setUri(copy.uri),
      () => setUri(null),
    );
  });
  useEffect(() => load(), [online]);

  if (!uri) return <FileTile mimeType={attachment.mimeType} />;
  return (
    <View aria-hidden>
      {/* Its own cache would outlive sign-out. */}
      <Image
        source={{ uri }}
        cachePolicy="none"
        accessibilityLabel=""
        onError={() => setUri(null)}
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: size, height: size, borderRadius: radii.md },
});
