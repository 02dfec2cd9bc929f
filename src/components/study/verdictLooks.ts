/** An icon goes with each colour, for those who cannot tell the colours apart. */
export const verdictLooks = {
  favourable: { ink: 'success', icon: 'checkmark-circle' },
  neutral: { ink: 'secondary', icon: 'remove-circle' },
  unfavourable: { ink: 'danger', icon: 'close-circle' },
} as const;
