import { Share } from 'react-native';

export const linkSharing: 'share' | 'copy' = 'share';

export async function passOnLink(url: string, introduction: string): Promise<void> {
  await Share.share({ message: `${introduction}\n${url}` });
}
