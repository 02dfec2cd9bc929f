import type { ReactNode } from 'react';
import { Panel } from './Panel';
import { Text, type Ink } from './Text';

const shares = { 2: 'basis-[45%]', 3: 'basis-[28%]' };

interface FigureProps {
  label: string;
  value: ReactNode;
  detail?: string;
  ink?: Ink;
  /** How many share a row of a `Wrap`. */
  perRow?: keyof typeof shares;
}

/** A tile with one labelled number. */
export function Figure({ label, value, detail, ink = 'primary', perRow = 2 }: FigureProps): ReactNode {
  return (
    <Panel role="group" aria-label={label} className={`min-w-[5.5rem] grow px-3 py-2 ${shares[perRow]}`}>
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      <Text variant="heading" ink={ink} numeric>
        {value}
      </Text>
      {!!detail && (
        <Text variant="caption" ink="secondary" numeric>
          {detail}
        </Text>
      )}
    </Panel>
  );
}
