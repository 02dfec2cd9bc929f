import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect } from 'react-native-svg';
import { useSerif } from '@/src/hooks/compass/useSerif';
import { useTheme } from '@/src/hooks/useTheme';
import type { Palace, PalaceFigure } from '@/src/services/study/report';
import { SketchText } from '../shapes/SketchText';
import { CANVAS_SIZE, ChartCanvas, TrigramMark } from './ChartCanvas';

const PITCH = CANVAS_SIZE / 3;
const SIDE = PITCH - 5;

function Star({ x, star, timely }: { x: number; star: number; timely: boolean }): ReactNode {
  const { colours } = useTheme();
  return (
    <>
      {timely && <Circle cx={x} cy={-2} r={18} fill={colours.primary} />}
      <SketchText
        x={x}
        y={-2}
        fontSize={28}
        fontFamily={useSerif()}
        fill={timely ? colours.onPrimary : colours.text}
      >
        {String(star)}
      </SketchText>
    </>
  );
}

function Cell({ palace, period }: { palace: Palace; period: number }): ReactNode {
  const { colours } = useTheme();
  const { trigram, direction, role, mountainStar, facingStar, periodStar } = palace;
  const accent = role ? colours.primary : colours.secondary;
  return (
    <>
      <Rect
        x={-SIDE / 2}
        y={-SIDE / 2}
        width={SIDE}
        height={SIDE}
        rx={8}
        fill={role ? colours.tint : trigram ? colours.background : colours.surface}
        stroke={role ? colours.primary : colours.border}
        strokeWidth={role ? 2 : 1}
      />
      <SketchText x={0} y={-37} fontSize={13} fontWeight="600" fill={accent}>
        {role ? `${direction} · ${role}` : direction}
      </SketchText>
      <Star x={-23} star={mountainStar} timely={mountainStar === period} />
      <Star x={23} star={facingStar} timely={facingStar === period} />
      <SketchText x={0} y={32} fontSize={18} fontFamily={useSerif()} fill={colours.secondary}>
        {String(periodStar)}
      </SketchText>
      {trigram && <TrigramMark trigram={trigram} fill={accent} transform="translate(-36 38) scale(0.7)" />}
    </>
  );
}

/** The nine palaces, with south at the top. */
export function PalaceChart({ figure: { palaces, period } }: { figure: PalaceFigure }): ReactNode {
  const { t } = useTranslation('study');
  const label = palaces.map((palace) => t('xuanKong.palace_label', { ...palace })).join(' ');
  return (
    <ChartCanvas label={label} legend={t('xuanKong.legend')}>
      {palaces.map((palace, at) => (
        <G
          key={palace.direction}
          transform={`translate(${((at % 3) - 1) * PITCH} ${(Math.floor(at / 3) - 1) * PITCH})`}
        >
          <Cell palace={palace} period={period} />
        </G>
      ))}
    </ChartCanvas>
  );
}
