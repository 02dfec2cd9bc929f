const { spacing } = require('tailwindcss/defaultTheme');
const palettes = require('./constants/palettes.json');

const folders = ['app', 'src', process.env.TAILWIND_ALSO].filter(Boolean);
const roles = Object.keys(palettes.jade.light);
const inPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size);

module.exports = {
  content: folders.map((folder) => `${__dirname}/${folder}/**/*.{ts,tsx}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Only type is in rem, so that a larger text setting grows the text and leaves the margins.
    spacing: Object.fromEntries(Object.entries(spacing).map(([step, size]) => [step, inPixels(size)])),
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...Object.fromEntries(roles.map((role) => [role, `rgb(var(--color-${role}) / <alpha-value>)`])),
    },
  },
};
