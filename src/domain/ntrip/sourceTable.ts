import type { Place } from '@/src/contract/common';
import { CodedError } from '../errors';
import { surfaceDistance } from '../geodesy/lines';
import { toLatin1 } from '../gnss/bytes';
import { createBodyReader, type ReplyReader } from './reply';

const LARGEST_TABLE_BYTES = 8_000_000;
const LAST_LINE = 'ENDSOURCETABLE';

export interface Mountpoint {
  name: string;
  description: string;
  format: string;
  systems: string;
  place: Place | null;
  /** It works its corrections out for the position that it is sent. */
  needsGga: boolean;
}

export interface RankedMountpoint extends Mountpoint {
  distanceM: number | null;
  /** False for formats other than RTCM 3, such as CMR and RTCM 2. */
  usable: boolean;
}

function readMountpoint(line: string): Mountpoint | [] {
  const [kind, name, description = '', format = '', , , systems = '', , , ...rest] = line
    .split(';')
    .map((field) => field.trim());
  if (kind !== 'STR' || !name) return [];
  const [lat = NaN, lon = NaN, needsGga] = rest
    .slice(0, 3)
    .map((field) => parseFloat(field.replace(',', '.')));
  // Casters write 0;0 for a position that they do not know.
  const known = Math.abs(lat) <= 90 && Math.abs(lon) <= 360 && (lat !== 0 || lon !== 0);
  return { name, description, format, systems, place: known ? { lat, lon } : null, needsGga: needsGga === 1 };
}

/** Reads the reply to a request for the source table, and gives its mountpoints once it is whole. */
export function createTableReader(): ReplyReader<Mountpoint[]> {
  const body = createBodyReader();
  let table = '';
  let tail = '';

  return {
    read(bytes) {
      const data = body.read(bytes);
      if (data === null || data instanceof CodedError) return data;
      const text = toLatin1(data);
      table += text;
      tail = tail.slice(-LAST_LINE.length) + text;
      if (table.length > LARGEST_TABLE_BYTES) return new CodedError('rtk.not_a_caster');
      return tail.includes(LAST_LINE) ? table.split('\n').flatMap(readMountpoint) : null;
    },
    end() {
      const mountpoints = table.split('\n').slice(0, -1).flatMap(readMountpoint);
      if (mountpoints.length > 0) return mountpoints;
      return table === '' ? body.end() : new CodedError('rtk.not_a_caster');
    },
  };
}

/** Usable streams first, and of those the nearest. Without a position they keep the caster's order. */
export function nearestFirst(mountpoints: Mountpoint[], from: Place | null): RankedMountpoint[] {
  const rank = ({ distanceM }: RankedMountpoint): number => distanceM ?? Number.MAX_VALUE;
  return mountpoints
    .map((mountpoint) => ({
      ...mountpoint,
      distanceM: from && mountpoint.place && surfaceDistance(from, mountpoint.place),
      usable: /^$|^RTCM$|RTCM\D*3/i.test(mountpoint.format),
    }))
    .sort((a, b) => Number(b.usable) - Number(a.usable) || rank(a) - rank(b));
}
