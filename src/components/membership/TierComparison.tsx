import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paidFeatures, tiers, unlocks, type PaidFeature } from '@/src/domain/membership/tiers';
import { Icon } from '../ui/Icon';
import { Table, type Column } from '../ui/Table';

const freeTools = ['compass', 'survey', 'exports', 'study'] as const;

interface Line {
  name: string;
  /** Missing for what is free. */
  feature?: PaidFeature;
}

function Mark({ included }: { included: boolean }): ReactNode {
  const { t } = useTranslation('membership');
  return (
    <View
      accessible
      role="img"
      aria-label={t(included ? 'compare.included' : 'compare.not_included')}
      className="pl-1"
    >
      <Icon name={included ? 'checkmark-circle' : 'remove'} ink={included ? 'primary' : 'secondary'} />
    </View>
  );
}

export function TierComparison(): ReactNode {
  const { t } = useTranslation('membership');
  const lines: Line[] = [
    ...paidFeatures.map((feature) => ({ name: t(`features.${feature}.name`), feature })),
    ...freeTools.map((tools) => ({ name: t(`compare.free.${tools}`) })),
  ];
  const marks = tiers.map((tier): Column<Line> => ({
    title: t(`tiers.${tier}`),
    width: tier === 'none' ? 56 : 46,
    cell: ({ feature }) => <Mark included={!feature || unlocks(tier, feature)} />,
  }));
  return (
    <Table
      label={t('compare.title')}
      items={lines}
      keyOf={({ name }) => name}
      columns={[{ title: t('compare.feature'), width: 136, cell: ({ name }) => name }, ...marks]}
    />
  );
}
