import type { Atom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bearing } from '@/src/contract/common';
import { directionOf } from '@/src/domain/bearings/direction';
import { basicRings, ringIds, ringValueAt, type RingId } from '@/src/domain/compass/rings';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import type { RingChoice } from '@/src/hooks/compass/useRings';
import { useGate } from '@/src/hooks/membership/useGate';
import { LockPill } from '../membership/TierPills';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Table } from '../ui/Table';
import { Live } from './Live';

const fineRings = ringIds.filter((id) => !basicRings.includes(id));

function RingTable({ facing }: { facing: Bearing }): ReactNode {
  const { t } = useTranslation('compass');
  const title = t('rings.values_at', { bearing: useBearingText().bearing(facing) });
  const isMember = useGate().allows('fineRings');
  const direction = directionOf(facing.degrees);
  const ends = (['facing', 'sitting'] as const).map((end) => ({
    title: t(end),
    width: 64,
    cell: (id: RingId) => ringValueAt(id, direction[`${end}Deg`]) || t('rings.blank'),
  }));
  return (
    <Section title={title}>
      <Table
        label={title}
        columns={[
          { title: t('rings.ring'), width: 150, cell: (id: RingId) => t(`rings.names.${id}`) },
          ...ends,
        ]}
        items={isMember ? ringIds : basicRings}
        keyOf={String}
      />
    </Section>
  );
}

interface RingsSheetProps {
  rings: RingChoice;
  facingAtom: Atom<Bearing | null>;
  onClose(): void;
}

export function RingsSheet({ rings: { design, show }, facingAtom, onClose }: RingsSheetProps): ReactNode {
  const { t } = useTranslation('compass');
  const switchFor = (id: RingId): ReactNode => (
    <SwitchRow
      key={id}
      label={t(`rings.names.${id}`)}
      value={design.rings.includes(id)}
      onChange={(shown) => show(id, shown)}
    />
  );
  return (
    <Sheet title={t('rings.title')} onClose={onClose}>
      <Live of={facingAtom}>{(facing) => facing && <RingTable facing={facing} />}</Live>
      <Section title={t('rings.basic')}>{basicRings.map(switchFor)}</Section>
      <Section title={t('rings.fine')} action={<LockPill feature="fineRings" />}>
        {fineRings.map(switchFor)}
      </Section>
    </Sheet>
  );
}
