/** The dial is an object with colours of its own, the same in every theme, on photos and on paper. */
export const dialColours = {
  lacquer: '#14211b',
  clearLacquer: 'rgba(12, 22, 17, 0.68)',
  raised: 'rgba(126, 168, 128, 0.2)',
  cinnabar: '#9c2a1b',
  gold: '#e3c274',
  rule: 'rgba(227, 194, 116, 0.55)',
  ivory: '#fbf3dc',
  pool: '#fdfbf4',
  poolShade: '#ebe3cc',
  thread: '#f0452e',
  needle: '#c42d1a',
  north: '#ff8a73',
};
