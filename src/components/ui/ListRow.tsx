import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** A pill or count beside the title. */
  badge?: ReactNode;
  /** Pills or further lines, under the detail. */
  children?: ReactNode;
  /** Controls of its own, in place of the chevron. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?(): void;
  className?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  badge,
  children,
  actions,
  selected,
  onPress,
  className = '',
}: ListRowProps): ReactNode {
  const layout = 'min-h-16 flex-1 flex-row items-center gap-3 p-3';
  const heading = (
    <Text weight="semibold" ink={tone === 'danger' ? 'danger' : 'text'} className="max-w-full">
      {title}
    </Text>
  );
  const content = (
    <>
      {leading ?? (icon && <IconDisc name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        {badge ? (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {heading}
            {badge}
          </View>
        ) : (
          heading
        )}
        {!!detail && (
          <Text variant="small" ink="secondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {onPress && !actions && <Icon name="chevron-forward" ink="secondary" />}
    </>
  );
  return (
    <View
      className={`flex-row items-center rounded-lg bg-surface ${selected ? 'border-2 border-primary' : 'border border-border p-px'} ${className}`}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {actions && <View className="flex-row items-center pr-2">{actions}</View>}
    </View>
  );
}

interface AddRowProps {
  label: string;
  onPress(): void;
}

/** The dashed row that ends a list. */
export function AddRow({ label, onPress }: AddRowProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center justify-center gap-2 rounded-lg border border-dashed border-outline p-3"
    >
      <Icon name="add" />
      <Text ink="primary" weight="medium" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
