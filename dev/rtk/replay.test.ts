import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { toBursts } from './recording';
import { SITE } from './site';

const replay = (file) => spawnSync('npm', ['run', '-s', 'replay', '--', file], { encoding: 'utf8' });

test('prints each epoch, and a result every three seconds', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'ziwu-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const log = Array.from({ length: 9 }, (_, second) =>
    outputAt(second, { fix: second === 0 ? 'none' : 'fixed' }),
  );
  writeFileSync(path.join(folder, 'a log.nmea'), log.join(''));

  const lines = replay(path.join(folder, 'a log.nmea')).stdout.trim().split('\n');
  expect(lines).toHaveLength(11);
  expect(lines[0]).toBe('{"type":"epoch","utc":"00:00:00.000","quality":0,"lat":null,"lon":null,"h":null}');
  expect(lines[1]).toBe(JSON.stringify({ type: 'epoch', utc: '00:00:01.000', quality: 4, ...SITE }));
  expect(lines[4]).toBe('{"type":"capture","ok":false,"reason":"float solution"}');
  expect(lines[9]).toBe(JSON.stringify({ type: 'capture', ok: true, ...SITE }));
});

test('a missing file is one line and a failure', () => {
  expect(replay('missing.nmea')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^.*no such file.*\n$/),
  });
});

test('a log is played an epoch at a time, at its own pace', () => {
  const bursts = toBursts(bytesOf('noise*', ...[0, 0.1, 0.2, 900].map((second) => outputAt(second))));
  expect(bursts.map(({ bytes, pauseMs }) => [epochsIn(bytes).length, pauseMs])).toEqual([
    [1, 100],
    [1, 100],
    [1, 5000],
    [1, 1000],
  ]);
});
