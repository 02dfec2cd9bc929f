import { elapsedMs, type Accuracy, type Epoch } from './epoch';
import { createSentenceScanner } from './sentences';

/** Some receivers send GST less often than GGA, and some send it afterwards. */
const ACCURACY_HOLDS_MS = 5000;
/** Up to the correction age. */
const GGA_FIELDS = 14;
const LARGEST_VALUE = 1e6;

/** Empty and blank fields convert to 0 too, so a zero must have a digit. */
function numberOf(field: string | undefined): number | null {
  if (!field) return null;
  const value = +field;
  if (value === 0) return field.includes('0') ? 0 : null;
  return value < LARGEST_VALUE && -value < LARGEST_VALUE ? value : null;
}

/** Reads `hhmmss.ss`, leap seconds included. */
function timeOf(field: string | undefined): number | null {
  const value = field ? +field : NaN;
  if (!(value >= 0 && value < 240_000)) return null;
  const digits = (value * 1000 + 0.5) | 0;
  const secondsMs = digits % 100_000;
  const hhmm = (digits - secondsMs) / 100_000;
  const minutes = hhmm % 100;
  return minutes < 60 && secondsMs < 61_000 ? (((hhmm / 100) | 0) * 60 + minutes) * 60_000 + secondsMs : null;
}

/** Reads `dddmm.mm`. NaN if it is none. */
function degreesOf(field: string): number {
  const value = +field;
  const whole = (value / 100) | 0;
  const minutes = value - whole * 100;
  return (value > 0 || numberOf(field) === 0) && minutes <= 60 ? whole + minutes / 60 : NaN;
}

function decimalsOf(field: string): number {
  const point = field.indexOf('.');
  return point < 0 ? 0 : field.length - point - 1;
}

function readGst(fields: string[]): Accuracy | null {
  const timeMs = timeOf(fields[1]);
  const north = numberOf(fields[6]);
  const east = numberOf(fields[7]);
  if (timeMs === null || north === null || east === null || north + east === 0) return null;
  return { timeMs, horizontalM: Math.hypot(north, east), verticalM: numberOf(fields[8]) };
}

function readGga(gga: string, fields: string[], accuracy: Accuracy | null): Epoch {
  const timeMs = timeOf(fields[1]);
  const quality = numberOf(fields[6]) ?? 0;
  const latField = fields[2] ?? '';
  const lonField = fields[4] ?? '';
  const lat = degreesOf(latField) * (fields[3] === 'N' ? 1 : fields[3] === 'S' ? -1 : NaN);
  const lon = degreesOf(lonField) * (fields[5] === 'E' ? 1 : fields[5] === 'W' ? -1 : NaN);
  const isOnEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  const place = quality > 0 && timeMs !== null && isOnEarth ? { lat, lon } : null;
  const altitudeM = fields[10] === 'M' || !fields[10] ? numberOf(fields[9]) : null;
  const geoidSeparationM = numberOf(fields[11]);
  const satellites = numberOf(fields[7]);
  const isRecent = accuracy && timeMs !== null && elapsedMs(accuracy.timeMs, timeMs) <= ACCURACY_HOLDS_MS;
  return {
    timeMs,
    quality,
    place,
    h: place && altitudeM !== null && geoidSeparationM !== null ? altitudeM + geoidSeparationM : null,
    geoidSeparationM,
    minuteDecimals: Math.min(decimalsOf(latField), decimalsOf(lonField)),
    satellites: satellites === null ? null : satellites | 0,
    hdop: numberOf(fields[8]),
    correctionAgeS: numberOf(fields[13]),
    accuracy: isRecent ? accuracy : null,
    gga,
  };
}

/** Turns a receiver's bytes, however they are cut, into one epoch for each new GGA time. */
export function createNmeaReader(onEpoch: (epoch: Epoch) => void): (bytes: Uint8Array) => void {
  let accuracy: Accuracy | null = null;
  let lastTimeMs: number | null = null;

  return createSentenceScanner((body, type) => {
    const fields = body.split(',', GGA_FIELDS);
    if (type === 'GST') {
      accuracy = readGst(fields);
    } else if (fields.length === GGA_FIELDS || fields[12] === 'M') {
      // A GGA may end after the separation's unit. One that is shorter lost bytes, and its checksum fits by chance.
      const epoch = readGga(body, fields, accuracy);
      if (epoch.timeMs !== null && epoch.timeMs === lastTimeMs) return;
      lastTimeMs = epoch.timeMs;
      onEpoch(epoch);
    }
  });
}
