import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/src/contract/community';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Byline, StatusNotice } from './Byline';

export function CommentCard({ comment, onMenu }: { comment: Comment; onMenu(): void }): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Panel role="article" className="gap-1.5 px-3 pb-3 pt-2">
      <Byline writing={comment} avatarSize={32} menu={{ label: t('menu.comment'), onPress: onMenu }} />
      <StatusNotice status={comment.status} />
      <Text selectable className="pl-[42px]">
        {comment.text}
      </Text>
    </Panel>
  );
}
