/** A dark shade on a pale tint of one hue. */
export const tones = {
  primary: { fill: 'bg-tint', ink: 'primary' },
  neutral: { fill: 'bg-secondary/10', ink: 'secondary' },
  success: { fill: 'bg-successTint', ink: 'success' },
  warning: { fill: 'bg-warningTint', ink: 'warning' },
  danger: { fill: 'bg-dangerTint', ink: 'danger' },
} as const;

export type Tone = keyof typeof tones;
