import type { TcpEndpoint } from '@/src/contract/rtk';
import { onAbort } from '../lifetime';
import { CONNECT_TIMEOUT_MS, type Link, type OpenSocket, type Receiver } from '../link';

const WRITE_BYTES = 16_384;

/** What react-native-tcp-socket and `node:net` have in common. */
interface Socket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error' | 'end' | 'close', listener: (reason?: unknown) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, done: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

interface SocketLibrary {
  createConnection(options: TcpEndpoint & { connectTimeout: number }, onConnect: () => void): Socket;
}

export function socketOpener(load: () => Promise<SocketLibrary>): OpenSocket {
  return async (endpoint, { signal, onData, onLost }) => {
    const library = await load();
    return new Promise<Link>((resolve, reject) => {
      let phase: 'opening' | 'open' | 'closed' = 'opening';

      function close(cause?: unknown): void {
        const wasOpen = phase === 'open';
        phase = 'closed';
        socket.destroy();
        reject(new Error('The socket did not open', { cause }));
        if (wasOpen && !signal.aborted) onLost();
      }

      // Android throws natively on a write to a socket whose peer has gone.
      const write = (bytes: Uint8Array): Promise<void> =>
        new Promise((written, failed) => {
          if (phase !== 'open') return failed(new Error('The socket is closed'));
          socket.write(bytes, undefined, (error) => (error ? failed(error) : written()));
        });

      // Android has two threads for all sockets, and a connect with no timeout of its own would hold one.
      const socket = library.createConnection({ ...endpoint, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
        if (phase !== 'opening') return;
        phase = 'open';
        resolve({ writeBytes: WRITE_BYTES, write });
      });
      socket.on('data', (data) => phase !== 'closed' && typeof data !== 'string' && onData(data));
      for (const event of ['error', 'end', 'close'] as const) socket.on(event, close);
      onAbort(signal, close);
    });
  };
}

/** A receiver that serves NMEA on a TCP port, and takes corrections on the same one. */
export function networkReceiver(openSocket: OpenSocket): Receiver {
  return {
    open(address, user) {
      const [host = '', port] = address.split(':');
      return openSocket({ host, port: Number(port) }, user);
    },
  };
}
