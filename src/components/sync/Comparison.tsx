import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Fields } from '@/src/contract/rows';
import { recordShapes } from '@/src/domain/shapes/recordShapes';
import { contestedFields } from '@/src/domain/sync/conflicts';
import type { RowState } from '@/src/domain/sync/edits';
import { imagesOf } from '@/src/domain/sync/kinds';
import type { Conflict } from '@/src/domain/sync/standing';
import { useFieldWords } from '@/src/hooks/sync/useFieldWords';
import { Picture } from '../images/Picture';
import { Thumbnail } from '../shapes/Thumbnail';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

function FieldValue({ row, name }: { row: RowState; name: string }): ReactNode {
  const factsOf = useFieldWords();
  const [image] = name === 'image' ? imagesOf(row) : [];
  return factsOf(row, name).map(({ label, value }) => (
    <View key={label} className="items-start gap-1">
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      {name === 'points' && (
        <Thumbnail
          size={88}
          shapes={recordShapes({ ...(row.fields as Fields<'record'>), id: row.id }, null)}
        />
      )}
      {image ? (
        <Picture image={image} className="h-24 w-24 rounded-lg" />
      ) : (
        <Text variant="small" weight="medium" selectable className="max-w-full">
          {value}
        </Text>
      )}
    </View>
  ));
}

/** The current values beside the ones that they replaced. */
export function Comparison({ conflict }: { conflict: Conflict }): ReactNode {
  const { t } = useTranslation('sync');
  const { row, note } = conflict;
  const sides = [
    { side: 'current', ink: 'primary', version: row },
    { side: 'replaced', ink: 'warning', version: { ...row, fields: { ...row.fields, ...note.displaced } } },
  ] as const;
  return (
    <Wrap>
      {sides.map(({ side, ink, version }) => (
        <View
          key={side}
          role="group"
          aria-label={t(`conflict.${side}`)}
          className="min-w-[7.5rem] flex-1 gap-2 rounded-lg bg-background p-3"
        >
          <Text variant="small" weight="semibold" ink={ink}>
            {t(`conflict.${side}`)}
          </Text>
          {contestedFields(conflict).map((name) => (
            <FieldValue key={name} row={version} name={name} />
          ))}
        </View>
      ))}
    </Wrap>
  );
}
