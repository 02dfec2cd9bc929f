import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Report, ReportSection, TermId } from '@/src/services/study/report';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Fold } from './Fold';
import { PalaceChart } from './PalaceChart';
import { ReportLines, ReportRows } from './ReportParts';
import { SectorChart } from './SectorChart';
import { Terms } from './Terms';

function Steps({ steps }: { steps: string[] }): ReactNode {
  return (
    <View role="list" className="gap-2">
      {steps.map((step, at) => (
        <View key={at} role="listitem" className="flex-row items-start gap-2">
          <Pill label={String(at + 1)} />
          <Text variant="small" selectable className="flex-1 pt-0.5">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

function SectionCard({
  section,
  onExplain,
}: {
  section: ReportSection;
  onExplain(terms: TermId[]): void;
}): ReactNode {
  const { t } = useTranslation('study');
  const { title, icon, figure, lines, table, note, steps } = section;
  const terms = [...new Set([...lines.flatMap(({ term }) => term ?? []), ...section.terms])];
  const explain = (
    <IconButton
      icon="help-circle-outline"
      ink="onPrimary"
      label={t('glossary.of', { title })}
      onPress={() => onExplain(terms)}
      className="-m-1.5"
    />
  );

  return (
    <Card title={title} icon={icon} badge={explain}>
      {figure?.kind === 'palaces' && <PalaceChart figure={figure} />}
      {figure?.kind === 'sectors' && <SectorChart figure={figure} label={title} />}
      {lines.length > 0 && <ReportLines lines={lines} onExplain={(term) => onExplain([term])} />}
      {table && <ReportRows label={title} table={table} />}
      {!!note && (
        <Text variant="caption" ink="secondary">
          {note}
        </Text>
      )}
      {steps.length > 0 && (
        <Fold label={t('working')}>
          <Steps steps={steps} />
        </Fold>
      )}
    </Card>
  );
}

interface ReportViewProps {
  report: Report;
  /** Heads the sections with the report's heading and this. */
  badge?: string;
}

export const ReportView = memo(function ReportView({ report, badge }: ReportViewProps): ReactNode {
  const { t } = useTranslation('study');
  const [explained, setExplained] = useState<TermId[] | null>(null);
  return (
    <>
      {!!badge && <Section title={report.heading} action={<Pill icon="compass" label={badge} />} />}
      {report.sections.map((section) => (
        <SectionCard key={section.title} section={section} onExplain={setExplained} />
      ))}
      <Text variant="caption" ink="secondary" className="px-4 pt-2 text-center">
        {report.caveat}
      </Text>
      {explained && (
        <Sheet title={t('glossary.title')} onClose={() => setExplained(null)}>
          <Terms terms={explained} />
        </Sheet>
      )}
    </>
  );
});
