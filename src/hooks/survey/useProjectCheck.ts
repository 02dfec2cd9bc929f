import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement } from '@/src/contract/survey';
import { suspectReachOf } from '@/src/domain/survey/origin';
import { projectOf } from '@/src/domain/survey/site';
import { formatNumber } from '@/src/domain/text/numbers';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';

/** Resolves to whether points belong in a building's project. It asks, once, when they lie far from its origin. */
export function useProjectCheck(): (measurement: Measurement, buildingId: string | null) => Promise<boolean> {
  const { t } = useTranslation('survey');
  const { store } = useAccount();
  const confirm = useConfirm();
  const confirmedId = useRef<string>(null);

  return async (measurement, buildingId) => {
    const project = projectOf(store.rows, buildingId);
    const reachM = project && suspectReachOf(measurement, project.origin);
    if (!reachM || project.id === confirmedId.current) return true;
    const confirmed = await confirm({
      title: t('far.title'),
      message: t('far.message', { km: formatNumber(reachM / 1000, 1), project: project.name }),
      confirmLabel: t('far.keep'),
      cancelLabel: t('far.change'),
    });
    if (confirmed) confirmedId.current = project.id;
    return confirmed;
  };
}
