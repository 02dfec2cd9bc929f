import { CodedError } from '../errors';
import { toLatin1 } from '../gnss/bytes';
import { createRtcmReader } from '../gnss/rtcm';
import { createBodyReader, type ReplyReader } from './reply';

/** A stream of RTCM 3 shows a whole frame long before this. */
const BYTES_TO_FIRST_FRAME = 12_000;

/** Casters also say no under a status of 200. */
function refusalBehindSuccess(opening: string): CodedError | null {
  if (/^(END)?SOURCETABLE|gnss\/sourcetable|^STR;/im.test(opening))
    return new CodedError('rtk.unknown_mountpoint');
  if (/banned|sandbox/i.test(opening)) return new CodedError('rtk.banned');
  return opening.length >= BYTES_TO_FIRST_FRAME ? new CodedError('rtk.not_rtcm') : null;
}

/** Reads the reply to a request for a mountpoint. Once it is accepted, each read gives its whole frames. */
export function createStreamReader(): ReplyReader<Uint8Array[]> {
  const body = createBodyReader();
  const readFrames = createRtcmReader();
  let opening = '';
  let streaming = false;

  return {
    end: body.end,
    read(bytes) {
      if (!streaming) opening += toLatin1(bytes.subarray(0, BYTES_TO_FIRST_FRAME));
      const data = body.read(bytes);
      if (data === null || data instanceof CodedError) return data;
      const frames = readFrames(data);
      streaming ||= frames.length > 0;
      return streaming ? frames : (refusalBehindSuccess(opening) ?? frames);
    },
  };
}
