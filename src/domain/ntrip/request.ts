import { fromByteArray } from 'base64-js';
import type { CasterLogin } from '@/src/contract/rtk';
import { toUtf8 } from '../gnss/bytes';
import type { Epoch } from '../gnss/epoch';
import { toSentence } from '../gnss/sentences';

/** Whatever a field holds, it cannot end its line or start another. */
const oneWord = (text: string): string => text.replace(/[^!-~]/g, '');

/** The receiver's own GGA under the talker GP, since some casters take no other. */
export function ggaForCaster({ gga }: Epoch): string {
  return toSentence(`GP${oneWord(gga.slice(2))}`);
}

/** Asks for a mountpoint's stream, or with an empty mountpoint for the source table. */
export function casterRequest(login: CasterLogin, mountpoint: string, position?: Epoch): Uint8Array {
  const { host, port, username, password, version } = login;
  const lines = [
    `GET /${oneWord(mountpoint)} HTTP/${version === 2 ? '1.1' : '1.0'}`,
    `Host: ${oneWord(host)}:${port}`,
    'User-Agent: NTRIP Ziwu/1.0',
  ];
  if (version === 2) lines.push('Ntrip-Version: Ntrip/2.0', 'Connection: close');
  if (version === 2 && position) lines.push(`Ntrip-GGA: ${ggaForCaster(position).trimEnd()}`);
  if (username || password)
    lines.push(`Authorization: Basic ${fromByteArray(toUtf8(`${username}:${password}`))}`);
  return toUtf8(`${lines.join('\r\n')}\r\n\r\n`);
}
