import { expect, test } from 'vitest';
import { channelsOf, paletteOf, presets } from './themes';

function luminance(hex) {
  const [r, g, b] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const statuses = ['success', 'warning', 'danger'];
const pairs = [
  ['onPrimary', 'primary'],
  ...['text', 'secondary', 'primary', ...statuses].flatMap((ink) =>
    ['background', 'surface', 'tint'].map((ground) => [ink, ground]),
  ),
  ...statuses.flatMap((status) => [status, 'text'].map((ink) => [ink, `${status}Tint`])),
];

test.each(presets.flatMap((preset) => ['light', 'dark'].map((scheme) => [preset, scheme])))(
  '%s %s passes WCAG AA',
  (preset, scheme) => {
    const palette = paletteOf(preset, scheme);
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
    expect(contrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  },
);
