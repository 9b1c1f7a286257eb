import { Platform } from 'react-native';

/** Throws unless the address is HTTPS, so that nothing is ever sent in the clear. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? window.location.origin : '');
  if (!address.startsWith('https://')) {
    throw new Error(`The server's address (EXPO_PUBLIC_API_URL) must start with https://, but it is "${address}".`);
  }
  return address.replace(/\/+$/, '');
}
