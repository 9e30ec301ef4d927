/** A bare name or number on the local network rarely has a certificate. Anything else is expected to. */
const LOCAL_HOST = /^(localhost|[^.]+|.+\.(local|lan)|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})$/i;
const ADDRESS = /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~%-]*)*)$/i;

/** The typed or scanned address with a scheme and no closing slash, or null if it is no address. */
export function readServerAddress(typed: string): string | null {
  const [, scheme, host, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return null;
  const origin = `${scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')}${host}${port}`;
  return origin.toLowerCase() + path.replace(/\/+$/, '');
}
