import { expect, test } from 'vitest';
import { phoneSockets } from '@/test/support/phoneSockets';
import { linkUser, wait, withFakeClock } from '@/test/support/rtkField';
import { networkReceiver, socketOpener } from './tcp';

withFakeClock();

async function opening() {
  const library = phoneSockets();
  const user = linkUser();
  const link = networkReceiver(socketOpener(async () => library)).open('rover.test:9001', user);
  await wait();
  return { library, user, link, socket: library.sockets[0] };
}

test('connects with the library’s own timeout, and carries binary both ways', async () => {
  const { user, link, socket } = await opening();
  socket.accept();
  socket.say('\xd3\x00\xff');
  await (await link).write(Uint8Array.of(0xd3, 0x80));
  expect(socket.options).toEqual({ host: 'rover.test', port: 9001, connectTimeout: 10_000 });
  expect([user.received, socket.written]).toEqual([[0xd3, 0, 0xff], ['\xd3\x80']]);
});

test('never writes to a socket whose peer has gone, and reports the loss once', async () => {
  const { library, user, link, socket } = await opening();
  socket.accept();
  socket.hangUp();
  socket.emit('close');
  await expect((await link).write(Uint8Array.of(1))).rejects.toThrow('closed');
  expect([library.crashes, socket.destroyed]).toEqual([[], true]);
  expect(user.onLost).toHaveBeenCalledOnce();
});

test('a connect that succeeds after it was given up stays closed and silent', async () => {
  const { user, link, socket } = await opening();
  user.close();
  socket.accept();
  socket.say('late');
  await expect(link).rejects.toThrow('did not open');
  expect([socket.destroyed, user.received, user.onLost.mock.calls]).toEqual([true, [], []]);
});
