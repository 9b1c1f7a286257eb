export const linkSharing: 'share' | 'copy' = 'copy';

export function passOnLink(url: string): Promise<void> {
  return navigator.clipboard.writeText(url);
}
