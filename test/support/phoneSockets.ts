import { EventEmitter } from 'node:events';
import { bytesOf } from './rtk';

/**
 * react-native-tcp-socket with its faults: a write throws before `connect` and after `destroy`, and one after
 * the peer has gone is taken and then crashes the app. A socket says nothing unless the test makes it.
 */
export function phoneSockets() {
  const sockets = [];
  const crashes = [];

  function createConnection(options, onConnect) {
    let connected = false;
    let peerGone = false;
    const socket = Object.assign(new EventEmitter(), {
      options,
      openedAt: Date.now(),
      destroyed: false,
      written: [],
      write(bytes, _encoding, done) {
        if (!connected || socket.destroyed) throw new Error('Socket is closed.');
        if (peerGone) crashes.push('No socket with this id');
        socket.written.push(Buffer.from(bytes).toString('latin1'));
        queueMicrotask(done);
      },
      destroy: () => void (socket.destroyed = true),
      accept() {
        connected = true;
        onConnect();
      },
      say: (...parts) => socket.emit('data', Buffer.from(bytesOf(...parts))),
      hangUp() {
        peerGone = true;
        socket.emit('end');
      },
    });
    sockets.push(socket);
    return socket;
  }

  return { sockets, crashes, createConnection };
}
