import { toAscii } from '../text/numbers';

export const PORTS = { min: 1, max: 65_535, whole: true };
export const USUAL_CASTER_PORT = 2101;

export interface Address {
  host: string;
  port?: number;
  mountpoint?: string;
  username?: string;
  password?: string;
}

const SCHEME = /^\s*(?:ntrip|http|tcp)[:：][/／]{2}/i;
const LOCATION = /^([\w.-]+)(?:\s*:\s*(\d+))?(?:\/(\S*))?$/;

/** A password may hold a `%` that escapes nothing. */
function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Reads `ntrip://user:pass@host:2101/MOUNT`, or as little of it as a host. It has only the parts given. */
export function readAddress(typed: string): Address | null {
  const text = typed.replace(SCHEME, '').trim();
  const loginEnd = text.lastIndexOf('@');
  const [, host, port, mountpoint] = LOCATION.exec(toAscii(text.slice(loginEnd + 1))) ?? [];
  if (!host) return null;

  const [username, ...password] = text.slice(0, Math.max(0, loginEnd)).split(':');
  return {
    host,
    ...(port && { port: Number(port) }),
    ...(mountpoint && { mountpoint: unescaped(mountpoint) }),
    ...(username && { username: unescaped(username) }),
    ...(password.length > 0 && { password: unescaped(password.join(':')) }),
  };
}
