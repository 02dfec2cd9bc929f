import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { IconButton } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [shown, setShown] = useState<Date | null>(null);
  const isDialog = Platform.OS === 'android';
  const tell = (date: Date): void => onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  function toggle(): void {
    const start = value ? parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`) : new Date();
    setShown(shown ? null : start);
    // iOS's wheel reports only a turn, so what it opens on counts as chosen.
    if (!isDialog && !shown) tell(start);
  }

  return (
    <Field {...field}>
      <View className="flex-row items-center rounded-lg border border-outline bg-surface">
        <Touchable
          aria-label={field.label}
          aria-valuetext={value ?? ''}
          onPress={toggle}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3"
        >
          <Icon name={mode === 'date' ? 'calendar' : 'time'} />
          <Text ink={value ? 'text' : 'secondary'}>{value ?? t('not_set')}</Text>
        </Touchable>
        {!!value && (
          <IconButton icon="close-circle" ink="secondary" label={t('clear')} onPress={() => onChange(null)} />
        )}
      </View>
      {shown && (
        <DateTimePicker
          mode={mode}
          value={shown}
          display={isDialog ? 'default' : 'spinner'}
          locale={i18n.language}
          themeVariant={scheme}
          onDismiss={() => setShown(null)}
          onValueChange={(_event, date) => {
            setShown(isDialog ? null : date);
            tell(date);
          }}
        />
      )}
    </Field>
  );
}
