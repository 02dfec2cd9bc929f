import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createNarrator } from './narrator';

const SENTENCES = [...'甲乙丙'].map((spoken, start) => ({ spoken, start, end: start + 1 }));

async function listening(languages = ['zh-CN']) {
  const [said, states] = [[], []];
  const narrator = createNarrator({
    speech: {
      voices: async () => languages.map((language) => ({ language, identifier: language })),
      speak: (utterance) => said.push(utterance),
      stop: async () => undefined,
    },
    sentencesFrom: async (offset) => SENTENCES.slice(offset, offset + 2),
    onChange: (state) => states.push(state),
  });
  narrator.play(0, 1);
  await settle();
  return { narrator, said, states };
}

test('it reads to the end of the book in Mandarin, and closes', async () => {
  const { said, states } = await listening(['en-GB', 'zh-HK', 'zh_TW']);
  for (const utterance of said) await settle(utterance.onDone());
  expect(said.map(({ text, voice }) => text + voice.language)).toEqual(['甲zh_TW', '乙zh_TW', '丙zh_TW']);
  expect(states.at(-1)).toBeNull();
});

test.each(['onDone', 'onError'])(
  'a late %s from a sentence that was stopped changes nothing',
  async (event) => {
    const { narrator, said, states } = await listening();
    await settle(narrator.play(2, 1.5));
    await settle(said[0][event]());
    expect(said.map(({ text, rate }) => text + rate)).toEqual(['甲1', '丙1.5']);
    expect(states.at(-1)).toMatchObject({ playing: true, sentence: { start: 2 } });
  },
);

test('with no Chinese voice it says so, and speaks in no other', async () => {
  const { said, states } = await listening(['en-GB']);
  expect([said, states.at(-1).error.code]).toEqual([[], 'classics.no_voice']);
});
