/** What a tradition teaches of something. It is not a finding. */
export type Verdict = 'favourable' | 'neutral' | 'unfavourable';

export const verdictOf = (favoured: boolean): Verdict => (favoured ? 'favourable' : 'unfavourable');
