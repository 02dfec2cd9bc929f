import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Passage } from '@/src/contract/classics';
import { blockSetter } from '@/src/domain/classics/blocks';
import { useSetting } from '@/src/hooks/useSaved';
import { typeSetting } from '@/src/services/classics/slots';
import { Sheet } from '../ui/Sheet';
import { SliderField } from '../ui/SliderField';
import { Glyphs } from './Glyphs';
import { TypeFrame } from './TypeFrame';

interface TypeSheetProps {
  /** The longest of them is the preview. */
  passages: Passage[];
  onClose(): void;
}

export function TypeSheet({ passages, onClose }: TypeSheetProps): ReactNode {
  const { t } = useTranslation('classics');
  const [type, setType] = useSetting(typeSetting);
  const [longest] = [...passages].sort((a, b) => b.text.length - a.text.length);
  const sample = longest ? [{ ...longest, opensJuan: false }] : [];
  return (
    <Sheet title={t('type.title')} onClose={onClose}>
      <TypeFrame className="h-40 items-center overflow-hidden rounded-lg border border-border bg-surface">
        {(area) => (
          <View style={{ width: area.width }}>
            {blockSetter(area)(sample)
              .slice(0, 4)
              .map((block) => (
                <Glyphs key={block.start} block={block} />
              ))}
          </View>
        )}
      </TypeFrame>
      <SliderField
        label={t('type.size')}
        valueText={String(type.size)}
        value={type.size}
        min={16}
        max={32}
        step={1}
        onChange={(size) => setType({ ...type, size })}
      />
      <SliderField
        label={t('type.leading')}
        valueText={type.leading.toFixed(1)}
        value={type.leading}
        min={1.4}
        max={2.4}
        step={0.1}
        onChange={(leading) => setType({ ...type, leading })}
      />
    </Sheet>
  );
}
