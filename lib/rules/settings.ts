import { jwtDecode } from 'jwt-decode';

type SettingsProblem = 'missingUrl' | 'missingKey' | 'malformedUrl' | 'unencryptedUrl' | 'secretKey';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_NETWORK = /^((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[^.]+\.local)$/;

export const isOnLocalNetwork = (host: string): boolean => LOCAL_NETWORK.test(host);

/**
 * Also finds a key pasted with quotes or a prefix around it.
 * @public for metro.config.js
 */
export function isSecretKey(text: string): boolean {
  const token = /eyJ[\w-]+\.[\w-]+\.[\w-]*/.exec(text)?.[0];
  return text.includes('sb_secret_') || (token !== undefined && jwtDecode<{ role?: string }>(token).role !== 'anon');
}

export function settingsProblem(
  { url, key }: { url: string; key: string },
  isDevelopment: boolean,
): SettingsProblem | null {
  if (isSecretKey(key)) return 'secretKey';
  if (!url) return 'missingUrl';
  if (!key) return 'missingKey';
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) return 'malformedUrl';
  const { protocol, hostname } = new URL(url);
  const isSafe = protocol === 'https:' || LOOPBACK.test(hostname) || (isDevelopment && isOnLocalNetwork(hostname));
  return isSafe ? null : 'unencryptedUrl';
}
