import { useState, type ComponentProps, type ReactNode } from 'react';
import { withAxisOrigin } from '@/src/domain/survey/origin';
import { PointSheet } from './PointSheet';

interface PointEditorProps extends Omit<ComponentProps<typeof PointSheet>, 'point' | 'onClose'> {
  children(open: (id: string) => void): ReactNode;
}

/** Lets the tables inside it open a point or a check in a sheet. */
export function PointEditor({ children, ...sheet }: PointEditorProps): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const { measurement } = sheet;
  const point = [...withAxisOrigin(measurement), ...measurement.checks].find(({ id }) => id === openId);
  return (
    <>
      {children(setOpenId)}
      {point && <PointSheet {...sheet} point={point} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
