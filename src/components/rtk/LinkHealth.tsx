import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fixTypeOf } from '@/src/domain/gnss/epoch';
import { NO_VALUE, orNone } from '@/src/domain/survey/units';
import { formatNumber } from '@/src/domain/text/numbers';
import { useLinkHealth } from '@/src/hooks/rtk/useLinkHealth';
import { useErrorText } from '@/src/hooks/useWords';
import { Facts, type Fact } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Wrap } from '../ui/Section';
import { formatBytes, formatLength } from './units';

/** The live figures of an open link, under one line on what to do next. */
export function LinkHealth(): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const errorText = useErrorText();
  const { solution, diagnosis, traffic, hasCaster, casterError, baseDistanceM } = useLinkHealth();
  const { accuracy, correctionAgeS, hdop, satellites, fixed, stale } = solution ?? {};
  const ink = fixed ? 'primary' : 'warning';
  const fixType = solution ? t(`fix.${fixTypeOf(solution)}`) : NO_VALUE;

  const casterFacts: Fact[] = [
    [t('health.from_caster'), formatBytes(traffic.casterBytes)],
    [t('health.forwarded'), formatBytes(traffic.forwardedBytes)],
    [t('health.base'), orNone(baseDistanceM, formatLength)],
  ];
  return (
    <>
      <Notice
        tone={diagnosis === 'ready' ? 'success' : 'warning'}
        text={
          diagnosis === 'caster_down' && casterError ? errorText(casterError) : t(`diagnosis.${diagnosis}`)
        }
      />
      <Wrap>
        <Figure
          label={t('health.fix')}
          value={fixType}
          ink={ink}
          detail={stale ? t('health.stale') : undefined}
        />
        <Figure
          label={t('health.accuracy')}
          value={accuracy ? `±${formatLength(accuracy.horizontalM)}` : t('common:unknown')}
          ink={accuracy ? ink : 'secondary'}
          detail={
            accuracy?.verticalM
              ? t('health.vertical', { length: formatLength(accuracy.verticalM) })
              : undefined
          }
        />
        <Figure perRow={3} label={t('health.satellites')} value={orNone(satellites, String)} />
        <Figure perRow={3} label="HDOP" value={orNone(hdop, (value) => formatNumber(value, 1))} />
        <Figure
          perRow={3}
          label={t('health.age')}
          value={orNone(correctionAgeS, (seconds) => t('health.seconds', { seconds: Math.ceil(seconds) }))}
        />
      </Wrap>
      <Panel className="px-3">
        <Facts
          facts={[
            [t('health.from_receiver'), formatBytes(traffic.receiverBytes)],
            ...(hasCaster ? casterFacts : []),
          ]}
        />
      </Panel>
    </>
  );
}
