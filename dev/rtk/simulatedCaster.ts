import { fromByteArray } from 'base64-js';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { joinBytes, toLatin1, toUtf8 } from '@/src/domain/gnss/bytes';
import { createAlarm } from '@/src/services/rtk/lifetime';
import type { Link, LinkUser } from '@/src/services/rtk/link';
import { correctionsFrom } from './rtcmOutput';
import { createSettings, type Settings } from './settings';
import { SIMULATED_CASTER, SITE } from './site';

const LOGIN = `Authorization: Basic ${fromByteArray(toUtf8(`${SIMULATED_CASTER.username}:${SIMULATED_CASTER.password}`))}\r\n`;

const streams = [
  { name: 'COAST', description: 'Single base', format: 'RTCM 3.2', eastM: 92_000, needsGga: false },
  { name: 'LEGACY', description: 'Single base', format: 'CMR+', eastM: 8400, needsGga: false },
  { name: 'COUNTY', description: 'Single base', format: 'RTCM 3.2', eastM: 8400, needsGga: false },
  {
    name: SIMULATED_CASTER.mountpoint,
    description: 'Virtual base',
    format: 'RTCM 3.2',
    eastM: 1200,
    needsGga: true,
  },
].map((stream) => ({ ...stream, base: tangentPlaneAt(SITE).toPosition({ e: stream.eastM, n: 0, u: 0 }) }));

const sourceTable = [
  'SOURCETABLE 200 OK\r\n',
  ...streams.map(
    ({ name, description, format, base, needsGga }) =>
      `STR;${name};${description};${format};;2;GPS+BDS;Ziwu;CHN;${base.lat.toFixed(4)};${base.lon.toFixed(4)};${Number(needsGga)};0;;none;B;N;;`,
  ),
  'ENDSOURCETABLE\r\n',
].join('\r\n');

export interface CasterSettings {
  service: 'streaming' | 'silent' | 'unreachable';
}

export interface SimulatedCaster extends Settings<CasterSettings> {
  open(user: LinkUser): Promise<Link>;
}

const asChunk = (bytes: Uint8Array): Uint8Array =>
  joinBytes([toUtf8(`${bytes.length.toString(16)}\r\n`), bytes, toUtf8('\r\n')]);

/** Answers as a real caster does: in the version asked for, and on a network mountpoint only after a GGA. */
export function createSimulatedCaster(): SimulatedCaster {
  const settings = createSettings<CasterSettings>({ service: 'streaming' });

  async function open({ signal, onData, onLost }: LinkUser): Promise<Link> {
    if (settings.get().service === 'unreachable') throw new Error('The simulated caster is down');
    const clock = createAlarm(signal);
    let hasPosition = false;

    function sayAndClose(reply: string): void {
      onData(toUtf8(reply));
      if (!signal.aborted) onLost();
    }

    function answer(request: string): void {
      const stream = streams.find(({ name }) => request.startsWith(`GET /${name} `));
      if (!stream) return sayAndClose(sourceTable);
      if (!request.includes(LOGIN)) return sayAndClose('HTTP/1.0 401 Unauthorized\r\n');

      const chunked = request.includes('Ntrip/2.0');
      const second = chunked ? asChunk(correctionsFrom(stream.base)) : correctionsFrom(stream.base);
      const tick = (): void => {
        const { service } = settings.get();
        if (service === 'unreachable') return onLost();
        clock.set(1000, tick);
        if (service === 'streaming' && (hasPosition || !stream.needsGga)) onData(second);
      };
      onData(
        toUtf8(
          chunked
            ? 'HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\nTransfer-Encoding: chunked\r\n\r\n'
            : 'ICY 200 OK\r\n',
        ),
      );
      tick();
    }

    async function write(bytes: Uint8Array): Promise<void> {
      const text = toLatin1(bytes);
      if (text.startsWith('GET')) clock.set(0, () => answer(text));
      else hasPosition ||= text.startsWith('$GPGGA');
    }

    return { writeBytes: Infinity, write };
  }

  return { ...settings, open };
}
