import { useTranslation } from 'react-i18next';
import type { EndpointKey } from '@/src/contract/api';
import type { BlockedAuthor, Complaint, Ruling, Subject, Writing } from '@/src/contract/community';
import { useRefresh } from '../useApi';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

const READS: EndpointKey[] = [
  'GET /posts',
  'GET /posts/:id',
  'GET /posts/:id/comments',
  'GET /blocks',
  'GET /staff/reports',
  'GET /staff/report-counts',
];

/** Each resolves to false if the user thought better of it. */
interface Moderation {
  deleteOwn(subject: Subject): Promise<boolean>;
  report(subject: Subject, complaint: Complaint): Promise<boolean>;
  block(writing: Writing): Promise<boolean>;
  unblock(author: BlockedAuthor): Promise<boolean>;
  rule(subject: Subject, ruling: Ruling): Promise<boolean>;
}

export function useModeration(): Moderation {
  const { t } = useTranslation(['community', 'common']);
  const { api } = useAccount();
  const confirm = useConfirm();
  const refresh = useRefresh();
  const toast = useToast();

  const ask = (title: string, message: string, confirmLabel: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel, destructive: true });

  /** The open screens then show the change, or after a refusal what had changed meanwhile. */
  async function settle(call: Promise<unknown>, news: string): Promise<boolean> {
    await call.finally(() => void refresh(...READS));
    toast.success(news);
    return true;
  }

  return {
    async deleteOwn({ kind, id }) {
      if (!(await ask(t(`delete.${kind}`), t(`delete.${kind}_message`), t('common:delete')))) return false;
      return settle(api.call(`DELETE /${kind}s/:id`, { params: { id } }), t('delete.done'));
    },
    report: ({ kind, id }, complaint) =>
      settle(api.call('POST /reports', { body: { kind, id, ...complaint } }), t('report.done')),
    async block({ authorId: id, author: { nickname: name } }) {
      if (!(await ask(t('block.question', { name }), t('block.message'), t('block.confirm')))) return false;
      return settle(api.call('PUT /blocks/:id', { params: { id } }), t('block.done', { name }));
    },
    unblock: ({ id, nickname: name }) =>
      settle(api.call('DELETE /blocks/:id', { params: { id } }), t('blocked.undone', { name })),
    async rule({ kind, id }, ruling) {
      const sure =
        ruling === 'restore' ||
        (await ask(t(`remove.${kind}`), t(`remove.${kind}_message`), t('remove.confirm')));
      return (
        sure &&
        settle(api.call('POST /staff/rulings', { body: { kind, id, ruling } }), t(`review.did_${ruling}`))
      );
    },
  };
}
