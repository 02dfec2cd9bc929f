import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportThread } from '@/src/contract/support';
import { useAgeText } from '@/src/hooks/community/useAgeText';
import { Avatar } from '../images/Avatar';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { UnreadCount } from './UnreadCount';

const stateTones = { waiting: 'warning', answered: 'primary', done: 'neutral' } as const;

interface ThreadRowProps {
  thread: SupportThread;
  selected: boolean;
  onPress(): void;
}

export function ThreadRow({
  thread: { user, state, since, unread, last },
  ...row
}: ThreadRowProps): ReactNode {
  const { t } = useTranslation('support');
  const ageText = useAgeText();
  const text = last.text || t('console.picture');
  return (
    <ListRow {...row} leading={<Avatar image={user.avatar} name={user.nickname} />} title={user.nickname}>
      <Text variant="small" ink="secondary" numberOfLines={1}>
        {last.fromAgent ? t('console.our_reply', { text }) : text}
      </Text>
      <Wrap className="items-center pt-1">
        <Pill tone={stateTones[state]} label={`${t(`console.states.${state}`)} · ${ageText(since)}`} />
        <UnreadCount count={unread} />
      </Wrap>
    </ListRow>
  );
}
