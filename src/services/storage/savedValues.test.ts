import { createStore } from 'jotai/vanilla';
import { expect, test, vi } from 'vitest';
import { memoryStorage } from '@/test/support/memoryStorage';
import { createSavedValues } from './savedValues';

const slot = { key: 'rtk.pole', initial: 1.8 };

async function open(storage = memoryStorage()) {
  const state = createStore();
  const saved = createSavedValues(storage, 'saved/', state);
  await saved.load();
  return { ...saved, state, storage };
}

test('null is a value that survives a restart, and undefined returns to the initial one', async () => {
  const saved = await open();
  await saved.set(slot, null);
  expect((await open(saved.storage)).get(slot)).toBeNull();
  await saved.set(slot, undefined);
  expect([saved.get(slot), saved.storage.items.size]).toEqual([1.8, 0]);
});

test('a change of one slot does not disturb those who watch another', async () => {
  const saved = await open();
  const onChange = vi.fn();
  saved.state.sub(saved.atomOf(slot), onChange);
  await saved.set({ key: 'shop.cart', initial: [] }, ['luopan']);
  expect(onChange).not.toHaveBeenCalled();
});

test('damaged text is reported, and set aside before it is written over', async () => {
  const saved = await open(memoryStorage({ 'saved/rtk.pole': '{"form' }));
  expect(saved.unreadableCount()).toBe(1);
  await saved.set(slot, (metres) => metres + 0.2);
  expect(saved.get(slot)).toBe(2);
  expect(JSON.parse(saved.storage.items.get('saved/damaged/rtk.pole')).value).toBe('{"form');
});
