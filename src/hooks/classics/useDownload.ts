import { atom, useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import type { ShelfBook } from './useCatalogue';
import { useLibrary } from './useLibraryQuery';

/** By book. A download goes on when its screen is left. */
const progressAtom = atom<Record<string, number | undefined>>({});

export interface Download {
  /** From 0 to 1 while it runs. */
  progress: number | undefined;
  start(): void;
  remove(): void;
}

export function useDownload({ id, title, latest }: ShelfBook): Download {
  const { t } = useTranslation(['classics', 'common']);
  const [progress, setProgress] = useAtom(progressAtom);
  const ask = useLibrary();
  const confirm = useConfirm();
  const toast = useToast();
  const report = (fraction?: number): void => setProgress((all) => ({ ...all, [id]: fraction }));

  const start = useAction(async () => {
    report(0);
    await ask((library) => library.download(latest, report)).finally(report);
    toast.success(t('download.done'), title);
  });

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('download.remove_title'),
      message: t('download.remove_message'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (agreed) await ask((library) => library.removeDownload(id));
  });

  return { progress: progress[id], start: start.run, remove: remove.run };
}
