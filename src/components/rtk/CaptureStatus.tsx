import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CaptureFailure } from '@/src/domain/gnss/captureCheck';
import { useCaptureProgress, type Capture } from '@/src/hooks/rtk/useCapture';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';
import { formatLength } from './units';

const reasonKeys = {
  'float solution': 'capture.reason.float',
  'no data': 'capture.reason.no_data',
  'coarse output': 'capture.reason.coarse',
  unstable: 'capture.reason.unstable',
} as const;

function useFailureTitle(): (failure: CaptureFailure) => string {
  const { t } = useTranslation('rtk');
  // Rounded up, so that a spread just past the limit does not read as the limit itself.
  return ({ reason, spreadM }) =>
    t(reasonKeys[reason], { spread: formatLength(Math.ceil((spreadM ?? 0) * 1000) / 1000) });
}

function Checking({ failure, onCancel }: { failure: CaptureFailure | null; onCancel(): void }): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const titleOf = useFailureTitle();
  const progress = useCaptureProgress();
  return (
    <Panel className="flex-row items-center gap-1 py-2 pl-3 pr-1">
      <View className="flex-1 gap-2">
        <Text variant="small" weight="semibold" ink={failure ? 'warning' : 'text'} aria-live="polite">
          {failure ? t('capture.still_trying', { reason: titleOf(failure) }) : t('capture.hold')}
        </Text>
        <ProgressBar label={t('capture.progress')} fraction={progress} />
      </View>
      <Button variant="quiet" label={t('common:cancel')} onPress={onCancel} />
    </Panel>
  );
}

function Failed({ failure, capture }: { failure: CaptureFailure; capture: Capture }): ReactNode {
  const { t } = useTranslation('rtk');
  const reason = useFailureTitle()(failure);
  return (
    <Notice
      tone="warning"
      title={t('capture.failed', { reason })}
      text={t(`capture.advice.${failure.cause}`)}
    >
      <Button
        variant="secondary"
        icon="repeat"
        label={t('capture.keep_trying')}
        onPress={capture.keepTrying}
        className="grow"
      />
      <Button variant="secondary" label={t('capture.dismiss')} onPress={capture.cancel} />
    </Notice>
  );
}

interface CaptureStatusProps {
  capture: Capture;
  /** Opens RTK Connect. */
  onConnect(): void;
}

/** Goes above a Capture button: the running check, why it failed, or why the button is off. */
export function CaptureStatus({ capture, onConnect }: CaptureStatusProps): ReactNode {
  const { t } = useTranslation('rtk');
  const { state, obstacle } = capture;

  function content(): ReactNode {
    if (state.phase === 'checking') return <Checking failure={state.failure} onCancel={capture.cancel} />;
    if (!obstacle) return state.phase === 'failed' && <Failed failure={state.failure} capture={capture} />;
    return (
      <ListRow
        icon={obstacle === 'stale' ? 'cloud-offline' : 'radio'}
        tone={obstacle === 'disconnected' ? 'primary' : 'warning'}
        title={t(`capture.obstacle.${obstacle}`)}
        detail={t(state.phase === 'failed' ? 'capture.interrupted' : `capture.obstacle.${obstacle}_hint`)}
        onPress={onConnect}
      />
    );
  }

  const shown = content();
  return shown && <View className="w-full">{shown}</View>;
}
