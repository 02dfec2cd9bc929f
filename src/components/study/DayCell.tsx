import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DatePayload } from '@/src/contract/study';
import { officerOf } from '@/src/domain/calendar/dayRulers';
import { dayPillar } from '@/src/domain/calendar/pillars';
import type { DayMark } from '@/src/domain/calendar/ranking';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { lunarText, termName } from '@/src/services/study/dayWords';
import { Icon } from '../ui/Icon';
import { Text, type TextProps } from '../ui/Text';
import { tones } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

export const markLooks = {
  clear: { id: 'clear', tone: 'success', icon: 'checkmark-circle' },
  mixed: { id: 'mixed', tone: 'warning', icon: 'alert-circle' },
  barred: { id: 'barred', tone: 'danger', icon: 'close' },
} as const;

/** Seven columns leave text little room to grow. The chosen day's details say the same at any size. */
export function CellText({ size = 11, ...text }: TextProps & { size?: number }): ReactNode {
  return (
    <Text
      {...text}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={{ fontSize: size, lineHeight: size + 4 }}
    />
  );
}

const charactersOf = (name: string): string => name.replace(/ .*/, '');

interface DayCellProps {
  payload: DatePayload;
  mark: DayMark | undefined;
  chosen: boolean;
  isToday: boolean;
  onPress(): void;
}

export function DayCell({
  payload: { almanac, lunar },
  mark,
  chosen,
  isToday,
  onPress,
}: DayCellProps): ReactNode {
  const words = useStudyWords();
  const { t } = words;
  const { day, term } = almanac;
  const look = mark && markLooks[mark];
  const lunarOrTerm = term ? termName(term.index, words) : lunarText(lunar, 'cell', words);
  const rulers = `${dayPillar(day).name} ${charactersOf(t(`officer.${officerOf(almanac)}`))}`;
  const tint = look && mark !== 'barred' ? tones[look.tone].fill : '';

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={words.list([day, lunarOrTerm, rulers, ...(mark ? [t(`dates.mark.${mark}`)] : [])])}
      onPress={onPress}
      className={`items-center rounded-lg border py-1 ${chosen ? 'bg-primary' : tint} ${isToday ? 'border-primary' : 'border-surface'}`}
    >
      <View className="flex-row items-center">
        <CellText size={17} weight="semibold" ink={chosen ? 'onPrimary' : 'text'}>
          {Number(day.slice(-2))}
        </CellText>
        {look && (
          <View className="absolute -right-3">
            <Icon name={look.icon} size={11} ink={chosen ? 'onPrimary' : look.tone} />
          </View>
        )}
      </View>
      <CellText weight={term ? 'bold' : 'normal'} ink={chosen ? 'onPrimary' : term ? 'primary' : 'text'}>
        {charactersOf(lunarOrTerm)}
      </CellText>
      <CellText ink={chosen ? 'onPrimary' : 'secondary'}>{rulers}</CellText>
    </Touchable>
  );
}
