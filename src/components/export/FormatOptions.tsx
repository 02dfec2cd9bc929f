import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { formats } from '@/src/services/export/formats';
import type { ExportChoices } from '@/src/services/export/slots';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

interface FormatOptionsProps {
  choices: ExportChoices;
  wholeProject: boolean;
  onChange(change: Partial<ExportChoices>): void;
}

export function FormatOptions({ choices, wholeProject, onChange }: FormatOptionsProps): ReactNode {
  const { t } = useTranslation('export');
  const { switches, printed } = formats[choices.format];
  if (switches.length === 0) return null;

  return (
    <Section title={t('include')}>
      {switches
        .filter((id) => wholeProject || id !== 'study')
        .map((id) => (
          <SwitchRow
            key={id}
            label={t(`switches.${id}`)}
            value={choices[id]}
            onChange={(on) => onChange({ [id]: on })}
          />
        ))}
      {printed && (
        <TextField
          label={t('report.author')}
          placeholder={t('author_hint')}
          maxLength={NAME_LENGTH}
          defaultValue={choices.author}
          onChangeText={(author) => onChange({ author })}
        />
      )}
    </Section>
  );
}
