import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TabButtonsProps<Name> {
  /** A bar along the bottom, or a rail down the side of a wide window. */
  layout: 'bar' | 'rail';
  tabs: { name: Name; label: string; icon: IconName }[];
  current: string | undefined;
  onChoose(name: Name): void;
}

/** Five labels share one row, so they keep their size when text is enlarged, as the systems' own tab bars do. */
const LABEL = { fontSize: 11, lineHeight: 15 };

export function TabButtons<Name extends string>({
  layout,
  tabs,
  current,
  onChoose,
}: TabButtonsProps<Name>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const rail = layout === 'rail';
  return (
    <View
      role="tablist"
      className={`border-border bg-background ${rail ? 'w-[84px] gap-1 border-r px-1.5' : 'flex-row border-t'}`}
      style={rail ? { paddingTop: top + 12 } : { paddingBottom: bottom }}
    >
      {tabs.map(({ name, label, icon }) => {
        const chosen = name === current;
        const ink = chosen ? 'primary' : 'secondary';
        const railLook = `rounded-lg border-l-2 ${chosen ? 'border-primary bg-surface' : 'border-transparent'}`;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChoose(name)}
            className={`h-14 items-center justify-center gap-0.5 ${rail ? railLook : 'flex-1'}`}
          >
            <Icon name={icon} size={22} ink={ink} />
            <Text allowFontScaling={false} ink={ink} weight={chosen ? 'medium' : 'normal'} style={LABEL}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
