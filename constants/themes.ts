import palettes from './palettes.json';

export type Preset = keyof typeof palettes;
export type Scheme = 'light' | 'dark';
export type Palette = (typeof palettes)[Preset][Scheme];

/** Screens are laid out for text of up to twice its size. */
export const LARGEST_TEXT_SCALE = 2;

export const presets = Object.keys(palettes) as Preset[];

export function paletteOf(preset: Preset, scheme: Scheme): Palette {
  return palettes[preset][scheme];
}

export function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

/** The CSS variables that the colour classes in tailwind.config.js read. */
export function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([role, hex]) => [`--color-${role}`, channelsOf(hex).join(' ')]),
  );
}
