import { SIMULATED_CASTER, SIMULATED_POLE_M, SITE } from '@/dev/rtk/site';
import { button, expect, field } from './app';

export { SITE };

/** The chip of the screen on show. Its text is the status. */
export const chip = (page) => button(page, /^RTK: /);

export const expectStatus = (page, status) => expect(chip(page)).toHaveAccessibleName(`RTK: ${status}`);

/** Changes any of `ReceiverSettings`. */
export const setReceiver = (page, changes) =>
  page.evaluate((changes) => globalThis.ziwuSimulator.receiver.set(changes), changes);

export const setCaster = (page, service) =>
  page.evaluate((service) => globalThis.ziwuSimulator.caster.set({ service }), service);

/** Puts the pole's tip this many metres from `SITE`. */
export const moveTo = (page, { e = 0, n = 0, u = 0 }) => setReceiver(page, { offset: { e, n, u } });

/** Connects as a person does the first time, with a 1.8 m pole, and comes back to the screen on show. */
export async function connectReceiver(page, { speed = 10 } = {}) {
  await setReceiver(page, { speed, guided: false });
  await chip(page).click();
  await button(page, 'I understand').click();
  await button(page, /^Simulated receiver/).click();
  await button(page, /^Pole height/).click();
  await field(page, 'From the tip to the antenna’s centre').fill('1,8');
  await button(page.getByRole('dialog'), 'Save').click();
  await expectStatus(page, 'Fixed');
  await button(page, 'Back').click();
}

/** Connects behind the screens, for flows that are about something else. */
export const quickConnect = (page, { poleHeightM = SIMULATED_POLE_M, speed = 10, ...settings } = {}) =>
  page.evaluate(
    async ([poleHeightM, settings]) => {
      const { services, receiver } = globalThis.ziwuSimulator;
      const { rtk } = services.state.get(services.session.accountAtom);
      receiver.set(settings);
      await rtk.devices.connect({ ...receiver.device, poleHeightM });
      await new Promise((resolve) => services.state.sub(rtk.live.solution, resolve));
    },
    [poleHeightM, { speed, guided: false, ...settings }],
  );

/** Chooses the simulated caster, whose mountpoints are NETWORK, COUNTY and COAST on any port, and waits for a fix. */
export async function connectCaster(page, changes = {}) {
  await page.evaluate(
    async (form) => {
      const { state, session } = globalThis.ziwuSimulator.services;
      const { profiles, live } = state.get(session.accountAtom).rtk;
      await profiles.save(form);
      await new Promise((resolve) =>
        state.sub(live.solution, () => state.get(live.solution)?.fixed && resolve()),
      );
    },
    { ...SIMULATED_CASTER, ...changes },
  );
}
