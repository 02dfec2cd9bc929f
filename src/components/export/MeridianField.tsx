import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/src/contract/common';
import { plainEastPositive } from '@/src/domain/bearings/typedAngles';
import {
  FARTHEST_MERIDIAN_DEG,
  formatMeridian,
  meridiansAround,
  type GridSystem,
} from '@/src/domain/export/zones';
import { Choices, type Choice } from '../ui/Choices';
import { NumberField } from '../ui/NumberField';

interface MeridianFieldProps {
  system: GridSystem;
  site: Place;
  /** Null while a typed one is wrong. */
  value: number | null;
  onChange(degrees: number | null): void;
}

export function MeridianField({ system, site, value, onChange }: MeridianFieldProps): ReactNode {
  const { t } = useTranslation('export');
  const standard = meridiansAround(system, site);
  const [typing, setTyping] = useState(value === null || !standard.includes(value));
  const options: Choice<number | null>[] = standard.map((degrees) => ({
    value: degrees,
    label: formatMeridian(degrees),
  }));
  if (system === 'gaussKruger') options.push({ value: null, label: t('grid.other') });

  function choose(degrees: number | null): void {
    setTyping(degrees === null);
    if (degrees !== null) onChange(degrees);
  }

  return (
    <>
      <Choices label={t('grid.meridian')} options={options} value={typing ? null : value} onChange={choose} />
      {typing && (
        <NumberField
          label={t('grid.longitude')}
          hint={t('grid.longitude_hint')}
          unit="°"
          min={Math.max(-180, Math.round(site.lon) - FARTHEST_MERIDIAN_DEG)}
          max={Math.min(180, Math.round(site.lon) + FARTHEST_MERIDIAN_DEG)}
          prepare={plainEastPositive}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
