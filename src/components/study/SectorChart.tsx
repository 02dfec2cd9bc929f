import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { toRadians } from '@/src/domain/geodesy/angles';
import { useTheme } from '@/src/hooks/useTheme';
import type { SectorFigure } from '@/src/services/study/report';
import { SketchText } from '../shapes/SketchText';
import { CANVAS_SIZE, ChartCanvas, TrigramMark } from './ChartCanvas';
import { verdictLooks } from './verdictLooks';

const RADIUS = { hub: 40, trigram: 56, inner: 72, words: 117, outer: CANVAS_SIZE / 2 };

const halfSide = (radius: number): number => radius * Math.tan(Math.PI / 8);

/** The topmost side of the octagon. */
const WEDGE = `M${-halfSide(RADIUS.inner)} ${-RADIUS.inner}H${halfSide(RADIUS.inner)}L${halfSide(RADIUS.outer)} ${-RADIUS.outer}H${-halfSide(RADIUS.outer)}Z`;

/** A name's characters, above its pinyin if it has any. */
function Name({ name, y, size, fill }: { name: string; y: number; size: number; fill: string }): ReactNode {
  const [characters, ...pinyin] = name.split(' ');
  const raised = pinyin.length > 0 ? y - 7 : y;
  return (
    <>
      <SketchText x={0} y={raised} fontSize={size} fontWeight="700" fill={fill}>
        {characters}
      </SketchText>
      <SketchText x={0} y={raised + size / 2 + 10} fill={fill}>
        {pinyin.join(' ')}
      </SketchText>
    </>
  );
}

/** The eight directions around a trigram, with south at the top. */
export function SectorChart({ figure, label }: { figure: SectorFigure; label: string }): ReactNode {
  const { t } = useTranslation('study');
  const { colours } = useTheme();
  return (
    <ChartCanvas label={label} legend={t('baZhai.legend')}>
      {figure.sectors.map(({ trigram, direction, name, verdict }, at) => {
        const turn = at * 45 + 180;
        const [x, y] = [RADIUS.words * Math.sin(toRadians(turn)), -RADIUS.words * Math.cos(toRadians(turn))];
        const tint = verdict === 'favourable' ? colours.successTint : colours.dangerTint;
        const lines = trigram === figure.centre ? colours.primary : colours.secondary;
        return (
          <G key={direction}>
            <G transform={`rotate(${turn})`}>
              <Path d={WEDGE} fill={tint} stroke={colours.surface} strokeWidth={4} strokeLinejoin="round" />
              <TrigramMark trigram={trigram} fill={lines} transform={`translate(0 ${-RADIUS.trigram})`} />
            </G>
            <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
              <SketchText x={0} y={-21} fontWeight="600" fill={colours.text}>
                {direction}
              </SketchText>
              <Name name={name} y={6} size={19} fill={colours[verdictLooks[verdict].ink]} />
            </G>
          </G>
        );
      })}
      <Circle r={RADIUS.hub} fill={colours.primary} />
      <Name name={figure.centreName} y={0} size={30} fill={colours.onPrimary} />
    </ChartCanvas>
  );
}
