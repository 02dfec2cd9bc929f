import { button, figure } from './app';

export const setSensors = (page, settings) =>
  page.evaluate((settings) => globalThis.ziwuSimulator.sensors.set(settings), settings);

/** The large number with its north. */
export const headline = (page) => figure(page, 'Reading');

/** The turning part of the topmost screen's dial. */
export const dial = (page) => page.getByTestId('dial').last();

/** From Home. */
export async function openCompass(page, settings = {}) {
  await setSensors(page, settings);
  await button(page, /^Compass/).click();
  await headline(page).waitFor();
}

/** Needs a membership. It leaves the sheet of rings open. */
export async function showEveryRing(page) {
  await button(page, 'Rings').click();
  for (const name of ['Human plate', 'Heaven plate', '60 dragons', '72 dragons', '64 hexagrams']) {
    await page.getByRole('switch', { name }).click();
  }
}

/** Gives the page Chromium's own orientation sensor. Resolves to a function that points the phone. */
export async function emulateOrientation(page) {
  const devTools = await page.context().newCDPSession(page);
  const type = 'absolute-orientation';
  await page.context().grantPermissions(['accelerometer', 'gyroscope', 'magnetometer']);
  await devTools.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
  return (degrees) => {
    const half = (-degrees * Math.PI) / 360;
    const quaternion = { x: 0, y: 0, z: Math.sin(half), w: Math.cos(half) };
    return devTools.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}
