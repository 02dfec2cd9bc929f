import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodedError, hasCode } from '@/src/domain/errors';
import { prepareExport, type ExportRequest } from '@/src/services/export/exporter';
import { createPacer } from '@/src/services/export/pacer';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';

export interface Exporting extends Action<[ExportRequest]> {
  /** From 0 to 1 while the file is being written, and otherwise null. */
  progress: number | null;
  printsByDialog: boolean;
  cancel(): void;
}

/** Leaving the screen cancels an export under way. */
export function useExport(): Exporting {
  const { t } = useTranslation('export');
  const account = useAccount();
  const confirm = useConfirm();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const goesWithout = (count: number): Promise<boolean> =>
    confirm({
      title: t('missing.title', { count }),
      message: t('missing.message'),
      confirmLabel: t('missing.confirm'),
    });

  const action = useAction(async (request: ExportRequest) => {
    running.current = new AbortController();
    try {
      const pacer = createPacer(setProgress, running.current.signal);
      const { missingPictures, handOver } = await prepareExport(account, request, pacer).finally(() =>
        setProgress(null),
      );
      if (missingPictures === 0 || (await goesWithout(missingPictures))) await handOver();
    } catch (cause) {
      if (hasCode(cause, 'export.cancelled')) return;
      throw cause instanceof CodedError ? cause : new CodedError('export.failed', {}, { cause });
    }
  });

  return {
    ...action,
    progress,
    printsByDialog: account.export.printer.opensDialog,
    cancel: () => running.current?.abort(),
  };
}
