import { useAtom, useAtomValue } from 'jotai';
import { Suspense, type ReactNode } from 'react';
import { poleQuestionAtom } from '@/src/hooks/rtk/usePoleHeight';
import { useAccount } from '@/src/hooks/useServices';
import { part } from '../navigation/parts';

const PoleHeightSheet = part('PoleHeightSheet');

export function PoleHeightOverlay(): ReactNode {
  const { live, devices } = useAccount().rtk;
  const device = useAtomValue(live.device);
  const [question, setQuestion] = useAtom(poleQuestionAtom);
  if (!question || !device) return null;

  const save = async (poleHeightM: number): Promise<void> => {
    await devices.change(device.id, { poleHeightM });
    setQuestion(null);
    question.onSaved?.(poleHeightM);
  };
  return (
    <Suspense>
      <PoleHeightSheet device={device} onSave={save} onClose={() => setQuestion(null)} />
    </Suspense>
  );
}
