import { randomInt } from 'node:crypto';

export const freshPhone = () => `+86137${String(randomInt(1e8)).padStart(8, '0')}`;
