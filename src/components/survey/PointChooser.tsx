import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SurveyPoint } from '@/src/contract/survey';
import type { SavedPoint } from '@/src/domain/survey/savedPoints';
import { formatDay } from '@/src/domain/text/dates';
import { matcherFor } from '@/src/domain/text/matching';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FEW = 7;

interface PointListProps {
  label: string;
  options: readonly SavedPoint[];
  value?: SurveyPoint;
  onChange(point: SurveyPoint): void;
}

export function PointPicker({
  label,
  options,
  value,
  onChange,
  onClose,
}: PointListProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const many = options.length > FEW;

  function drawOption({ point, where }: SavedPoint): ReactElement {
    const quality = point.construction ? t('point.constructed') : text.accuracy(point);
    return (
      <ListRow
        icon="location"
        title={point.name}
        detail={[where, formatDay(point.capturedAt), quality].filter(Boolean).join(' · ')}
        selected={point.id === value?.id}
        onPress={() => {
          onClose();
          onChange(point);
        }}
      />
    );
  }

  return (
    <Sheet title={label} fixed={many} onClose={onClose}>
      {many ? (
        <>
          <View className="px-4 pb-2">
            <SearchBar label={t('picker.search')} value={query} onChange={setQuery} />
          </View>
          <List
            data={options.filter(({ point, where = '' }) => matches(point.name, where))}
            keyExtractor={({ point }) => point.id}
            renderItem={({ item }) => drawOption(item)}
            ListEmptyComponent={<Text ink="secondary">{t('picker.no_match')}</Text>}
          />
        </>
      ) : (
        options.map((option) => <Fragment key={option.point.id}>{drawOption(option)}</Fragment>)
      )}
    </Sheet>
  );
}

/** A field that shows the chosen point, and opens the list of them. */
export function PointChooser(props: PointListProps): ReactNode {
  const { t } = useTranslation('survey');
  const [open, setOpen] = useState(false);
  const { label, options, value } = props;
  const where = options.find(({ point }) => point.id === value?.id)?.where;
  const name = value?.name ?? t(options.length > 0 ? 'picker.choose' : 'picker.none');

  return (
    <Field label={label} className="min-w-[8.5rem] flex-1">
      <Touchable
        aria-label={`${label}: ${name}`}
        disabled={options.length === 0}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-1 rounded-lg border border-outline bg-surface px-3 py-1"
      >
        <View className="flex-1">
          <Text weight="medium" ink={value ? 'text' : 'secondary'} numberOfLines={2}>
            {name}
          </Text>
          {!!where && (
            <Text variant="caption" ink="secondary" numberOfLines={1}>
              {where}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={16} ink="secondary" />
      </Touchable>
      {open && <PointPicker {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}
