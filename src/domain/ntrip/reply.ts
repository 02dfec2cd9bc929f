import { CodedError } from '../errors';
import { joinBytes, toLatin1 } from '../gnss/bytes';
import { createChunkReader } from './chunks';

/** Reads a caster's reply, however it is cut. After an error it is not used again. */
export interface ReplyReader<Content> {
  /** Null until there is something to tell. */
  read(bytes: Uint8Array): Content | CodedError | null;
  /** What it means that the caster hung up here. */
  end(): Content | CodedError;
}

interface BodyReader extends ReplyReader<Uint8Array> {
  end(): CodedError;
}

const LONGEST_HEAD = 8192;
const QUOTED_CHARACTERS = 80;
const STATUS = /^(?:HTTP\/\d\.\d|ICY|SOURCETABLE) +(\d{3})/i;
/** No header holds 0xD3, the first byte of an RTCM frame. */
const HEADER_LINES = /^(?:[\w-]+:[\t -\xd2\xd4-\xff]*\r?\n)*(\r?\n)?/;
const UNFINISHED_LINE = /^(?:[\w-]+(?::[\t -\xd2\xd4-\xff]*)?)?\r?$/;

function refusalIn(statusLine: string): CodedError | null {
  const status = Number(STATUS.exec(statusLine)?.[1]);
  if (status === 200) return null;
  if (status === 401 || /^ERROR.*password/i.test(statusLine)) return new CodedError('rtk.wrong_login');
  if (status === 404 || /^ERROR.*mount/i.test(statusLine)) return new CodedError('rtk.unknown_mountpoint');
  const reply = statusLine.replace(/[^ -~]/g, '').slice(0, QUOTED_CHARACTERS);
  return status >= 500
    ? new CodedError('rtk.caster_busy', { reply })
    : new CodedError('rtk.caster_refused', { reply });
}

/** Gives the body of an accepted reply. It is empty at first if only the status line has come. */
export function createBodyReader(): BodyReader {
  let head = new Uint8Array(0);
  let decode: ((bytes: Uint8Array) => Uint8Array | null) | null = null;

  function read(bytes: Uint8Array): Uint8Array | CodedError | null {
    if (decode) return decode(bytes) ?? new CodedError('rtk.caster_closed');

    head = joinBytes([head, bytes]);
    const text = toLatin1(head.subarray(0, LONGEST_HEAD));
    const tooLong = head.length >= LONGEST_HEAD ? new CodedError('rtk.not_a_caster') : null;
    const statusEnd = text.indexOf('\n') + 1;
    if (statusEnd === 0) return tooLong;
    const refusal = refusalIn(text.slice(0, statusEnd));
    if (refusal) return refusal;

    // Version 1 may go on with headers, a blank line or data, or wait in silence for a position.
    const [headers = '', blankLine] = HEADER_LINES.exec(text.slice(statusEnd)) ?? [];
    const bodyStart = statusEnd + headers.length;
    if (!blankLine && UNFINISHED_LINE.test(text.slice(bodyStart))) return tooLong ?? new Uint8Array(0);
    decode = /^transfer-encoding:.*chunked/im.test(headers) ? createChunkReader() : (plain) => plain;
    return read(head.subarray(bodyStart));
  }

  function end(): CodedError {
    const unfinished = decode ? '' : toLatin1(head);
    return (unfinished && refusalIn(unfinished)) || new CodedError('rtk.caster_closed');
  }

  return { read, end };
}
