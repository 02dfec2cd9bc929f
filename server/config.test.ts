import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { smsSettingsSchema } from './auth/smsGateway';
import { configSchema, readConfig } from './config';

const example = parseEnv(readFileSync('.env.example', 'utf8').replace(/^#(?=\w+=)/gm, ''));
const required = { DATABASE_URL: 'postgres:///ziwu', SERVER_SECRET: 'x'.repeat(32), IMAGE_FOLDER: 'images' };

test('.env.example has every setting', () => {
  expect(
    Object.keys({ ...configSchema.shape, ...smsSettingsSchema.shape }).filter((name) => !(name in example)),
  ).toEqual([]);
});

test('its examples are valid, and its numbers are the defaults', () => {
  const numbersOf = (env) => Object.entries(readConfig(env)).filter(([, value]) => typeof value === 'number');
  expect(numbersOf({ ...example, ...required })).toEqual(numbersOf(required));
});
