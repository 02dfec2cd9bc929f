import { startCaptureCheck, type CaptureResult } from '@/src/domain/gnss/captureCheck';
import type { Epoch } from '@/src/domain/gnss/epoch';
import { createNmeaReader } from '@/src/domain/gnss/nmea';
import { toSolution } from '@/src/domain/gnss/solution';

type Line = Record<string, string | number | boolean | null>;

/** To a hundredth of a millimetre or so, which hides the noise of floating point. */
function coordinates({ place, h }: Pick<Epoch, 'place' | 'h'>): Line {
  return {
    lat: place && Number(place.lat.toFixed(10)),
    lon: place && Number(place.lon.toFixed(10)),
    h: h === null ? null : Number(h.toFixed(5)),
  };
}

function epochLine(epoch: Epoch): Line {
  const utc = epoch.timeMs === null ? null : new Date(epoch.timeMs).toISOString().slice(11, 23);
  return { type: 'epoch', utc, quality: epoch.quality, ...coordinates(epoch) };
}

function captureLine(result: CaptureResult): Line {
  const outcome = result.ok
    ? coordinates({ place: result.antenna, h: result.antenna.h })
    : { reason: result.reason };
  return { type: 'capture', ok: result.ok, ...outcome };
}

/** Runs a log through the app's reader and check, as if Capture were tapped at the start and after each result. */
export function createReplay(): (bytes: Uint8Array) => Line[] {
  const lines: Line[] = [];
  let check = startCaptureCheck();

  const read = createNmeaReader((epoch) => {
    lines.push(epochLine(epoch));
    const result = check.add(toSolution(epoch, null));
    if (!result) return;
    lines.push(captureLine(result));
    check = startCaptureCheck();
  });

  return (bytes) => {
    read(bytes);
    return lines.splice(0);
  };
}
