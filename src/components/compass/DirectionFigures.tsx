import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Bearing } from '@/src/contract/common';
import { formatDegrees } from '@/src/domain/bearings/angles';
import { directionOf, divisionWordingOf } from '@/src/domain/bearings/direction';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { MountainName } from '../bearings/MountainName';
import { Serif } from '../bearings/Serif';
import { Figure } from '../ui/Figure';
import { Wrap } from '../ui/Section';
import { Text, type TextProps } from '../ui/Text';

/** The largest type in which the longest names do not wrap, so that the tiles keep still as the dial turns. */
function variantAt(windowWidth: number): TextProps['variant'] {
  if (windowWidth >= 385) return 'heading';
  return windowWidth >= 360 ? 'title' : 'small';
}

interface DirectionFiguresProps {
  facing: Bearing | null;
  /** A phone cannot tell one 3° division from the next. */
  indicative: boolean;
}

export function DirectionFigures({ facing, indicative }: DirectionFiguresProps): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const { width } = useWindowDimensions();
  if (!facing) return null;

  const direction = directionOf(facing.degrees);
  const { division } = direction;
  const fitted = (value: ReactNode): ReactNode => (
    <Text variant={variantAt(width)} weight="bold" ink="primary">
      {value}
    </Text>
  );

  return (
    <Wrap>
      {(['facing', 'sitting'] as const).map((end) => (
        <Figure
          key={end}
          perRow={3}
          label={t(end)}
          value={fitted(<MountainName mountain={direction[end]} />)}
          detail={t(`brief.${facing.north}`, { degrees: formatDegrees(direction[`${end}Deg`]) })}
        />
      ))}
      <Figure
        perRow={3}
        label={t('division.label')}
        value={fitted(
          <>
            {division.index} <Serif>{division.name}</Serif>
          </>,
        )}
        detail={t(indicative ? 'division.indicative' : 'division.of_all')}
      />
      <Text variant="caption" ink="secondary" className="w-full text-center">
        {divisionWordingOf(direction)} · {text.divisionClass(division)}
      </Text>
    </Wrap>
  );
}
