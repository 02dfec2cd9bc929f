import type { Person } from '@/src/contract/study';
import { around } from '../bearings/angles';
import { trigrams, type Trigram } from '../bearings/trigrams';
import { CENTRE, wrapNine } from './periods';

type Birth = Pick<Person, 'solarYear' | 'sex'>;

const EAST_PALACES = [1, 3, 4, 9];
const IN_PLACE_OF_FIVE = { male: 2, female: 8 };

export function groupOf({ palace }: Trigram): 'east' | 'west' {
  return EAST_PALACES.includes(palace) ? 'east' : 'west';
}

export function lifeNumberOf({ solarYear, sex }: Birth): number {
  return wrapNine(sex === 'male' ? 2 - solarYear : solarYear + 4);
}

export function lifeGuaOf(birth: Birth): Trigram {
  const number = lifeNumberOf(birth);
  const palace = number === CENTRE ? IN_PLACE_OF_FIVE[birth.sex] : number;
  return around(
    trigrams,
    trigrams.findIndex((trigram) => trigram.palace === palace),
  );
}
