const { borderRadius, fontSize, spacing } = require('tailwindcss/defaultTheme');
const palettes = require('./constants/palettes.json');

const folders = ['app', 'src', process.env.TAILWIND_ALSO].filter(Boolean);
const roles = Object.keys(palettes.jade.light);
const inPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size);
const mapValues = (scale, change) =>
  Object.fromEntries(Object.entries(scale).map(([step, value]) => [step, change(value)]));

// A line height would push the text of a one-line field off centre on iOS.
const typeScale = { ...fontSize, field: ['1rem', {}] };
const isPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

module.exports = {
  content: folders.map((folder) => `${__dirname}/${folder}/**/*.{ts,tsx}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // A rem grows with the text setting, and margins and corners must not.
    spacing: mapValues(spacing, inPixels),
    borderRadius: mapValues(borderRadius, inPixels),
    // A phone enlarges type by itself.
    fontSize: isPhone
      ? mapValues(typeScale, ([size, line]) => [inPixels(size), mapValues(line, inPixels)])
      : typeScale,
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...Object.fromEntries(roles.map((role) => [role, `rgb(var(--color-${role}) / <alpha-value>)`])),
    },
  },
};
