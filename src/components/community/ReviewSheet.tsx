import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reported, Ruling } from '@/src/contract/community';
import type { Action } from '@/src/hooks/useAction';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Byline } from './Byline';
import { Pictures } from './Pictures';

interface ReviewSheetProps {
  reported: Reported;
  rule: Action<[Ruling]>;
  onClose(): void;
}

/** A reported post or comment in full, with what was said against it. */
export function ReviewSheet({ reported, rule, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const footer = (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('remove.confirm')}
        disabled={rule.busy}
        onPress={() => rule.run('remove')}
        className="min-w-[40%] grow"
      />
      <Button
        icon="checkmark"
        label={t(reported.status === 'hidden' ? 'review.restore' : 'review.keep')}
        disabled={rule.busy}
        onPress={() => rule.run('restore')}
        className="min-w-[40%] grow"
      />
    </>
  );

  return (
    <Sheet title={t(`review.${reported.kind}`)} footer={footer} onClose={onClose}>
      <Panel className="gap-2.5 p-3">
        <Byline writing={reported} />
        {!!reported.text && <Text selectable>{reported.text}</Text>}
        <Pictures images={reported.images} />
      </Panel>
      <Section title={t('review.reports', { count: reported.reports.length })}>
        {reported.reports.map(({ reason, note }, at) => (
          <ListRow key={at} icon="flag" tone="warning" title={t(`reasons.${reason}`)} detail={note} />
        ))}
      </Section>
    </Sheet>
  );
}
