import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportFooter } from '@/src/components/export/ExportFooter';
import { FormatCards } from '@/src/components/export/FormatCards';
import { FormatOptions } from '@/src/components/export/FormatOptions';
import { MeridianField } from '@/src/components/export/MeridianField';
import { LockPill } from '@/src/components/membership/TierPills';
import { Choices } from '@/src/components/ui/Choices';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { gridSystems } from '@/src/domain/export/zones';
import { useExport } from '@/src/hooks/export/useExport';
import { useExportChoices, useMeridian } from '@/src/hooks/export/useExportChoices';
import { useScopeSite } from '@/src/hooks/export/useScopeSite';
import { formats } from '@/src/services/export/formats';
import { Screen } from '../navigation/Screen';
import { ScopeChooser, type ScopeProps } from './ScopeChooser';

export function ExportForm({ scope, onScope }: ScopeProps): ReactNode {
  const { t } = useTranslation('export');
  const exporting = useExport();
  const { shapes, place, declinationDeg } = useScopeSite(scope);
  const [choices, choose] = useExportChoices();
  const { format } = choices;
  const system = place && choices.gridSystem;
  const [meridianDeg, setMeridian] = useMeridian(scope.project.id, system, place);
  const grid = system && meridianDeg !== null ? { system, meridianDeg } : null;
  const empty = formats[format].isEmpty?.(shapes, choices) ?? false;

  const footer = (
    <ExportFooter
      format={format}
      exporting={exporting}
      disabled={empty || (!!system && !grid)}
      onExport={() => exporting.run({ scope, format, options: choices, grid, declinationDeg })}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <ScopeChooser scope={scope} shapes={shapes} onScope={onScope} />
      <Section title={t('format')}>
        <FormatCards value={format} onChange={(chosen) => choose({ format: chosen })} />
        {empty && <Notice tone="warning" title={t('no_points.title')} text={t('no_points.hint')} />}
      </Section>
      <FormatOptions choices={choices} wholeProject={!scope.building} onChange={choose} />
      {place && (
        <Section title={t('grid.title')} action={<LockPill feature="gridCoordinates" />}>
          <Choices
            bare
            label={t('grid.title')}
            options={[null, ...gridSystems].map((value) => ({
              value,
              label: t(`grid.short.${value ?? 'none'}`),
            }))}
            value={system}
            onChange={(gridSystem) => choose({ gridSystem })}
          />
          {system && (
            <>
              <MeridianField
                key={`${scope.project.id}/${system}`}
                system={system}
                site={place}
                value={meridianDeg}
                onChange={setMeridian}
              />
              <Text variant="small" ink="secondary">
                {t('grid.statement', { parameters: t(`grid.${system}`) })}
              </Text>
            </>
          )}
        </Section>
      )}
    </Screen>
  );
}
