import { getRandomValues } from 'expo-crypto';
import { TOKEN_BYTES } from '@core/analytics/batch';

export function drawToken(): string {
  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
