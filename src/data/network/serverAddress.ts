import { Platform } from 'react-native';

/** In a browser the app comes from the server itself. A simulator reaches it on localhost. */
const DEFAULT_ADDRESS = Platform.OS === 'web' ? '' : 'http://localhost:8787';

/** The address of a file or endpoint on our server, the only host that the app ever calls. */
export function serverUrl(path: string): string {
  const address = process.env.EXPO_PUBLIC_TREK_SERVER || DEFAULT_ADDRESS;
  return `${address.replace(/\/+$/, '')}/${path}`;
}
