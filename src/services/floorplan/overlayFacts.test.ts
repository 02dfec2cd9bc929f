import { expect, test } from 'vitest';
import { anOverlay } from '@/test/support/floorplan';
import { createTranslator, speak } from '../language/translator';
import { overlayFacts } from './overlayFacts';

test('every setting of an overlay has a label and a unit', async () => {
  const translator = createTranslator();
  await speak(translator, 'en');
  const overlay = anOverlay({ rotationDeg: 359.96, offsetX: 812.4, declinationDeg: -4.6 });
  const facts = overlayFacts(
    overlay,
    ...['floorplan', 'bearings'].map((ns) => translator.getFixedT(null, ns)),
  );
  expect(Object.keys(overlay).filter((name) => !facts[name])).toEqual(['name', 'image']);
  expect(Object.values(facts).map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Rotation: 0.0°',
    'North of the compass: Magnetic',
    'Declination: −4.6°',
    'Size: 90%',
    'From the left: 812 px',
    'From the top: 600 px',
    'Opacity: 85%',
    'Sector lines: 8 sectors',
    'Traced corners: 0',
  ]);
});
