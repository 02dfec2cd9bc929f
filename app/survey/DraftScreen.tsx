import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { DraftOffer } from '@/src/components/survey/DraftOffer';
import { SideButton } from '@/src/components/survey/FieldButtons';
import { ListRow } from '@/src/components/ui/ListRow';
import { withAxisOrigin } from '@/src/domain/survey/origin';
import { recordsIn } from '@/src/domain/survey/site';
import type { FieldWork } from '@/src/hooks/survey/useFieldWork';
import { useAction } from '@/src/hooks/useAction';
import { useRows } from '@/src/hooks/useRows';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FieldScreen } from './FieldScreen';

interface DraftScreenProps {
  title: string;
  work: FieldWork;
  /** The buttons before Save. */
  buttons: ReactNode;
  children: ReactNode;
}

/** A field screen whose captures gather in a draft: its building, earlier drafts to restore, and Save. */
export function DraftScreen({ title, work, buttons, children }: DraftScreenProps): ReactNode {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useAppNavigation();
  const rows = useRows();
  const { draft, project, building, capture, save, saved } = work;
  const discard = useAction(work.discard);
  const earlierPoints = useMemo(
    () => [...recordsIn(rows, project), draft].flatMap(withAxisOrigin),
    [rows, project, draft],
  );

  const empty = draft.points.length === 0;
  const offers = work.offers.map((offer) => (
    <DraftOffer
      key={offer.id}
      draft={offer}
      onRestore={() => work.restore(offer)}
      onDiscard={() => discard.run(offer)}
    />
  ));

  return (
    <FieldScreen
      title={title}
      capture={capture}
      earlierPoints={earlierPoints}
      place={<PlaceButton project={project} building={building} onPress={work.chooseBuilding} />}
      buttons={
        <>
          {buttons}
          <SideButton
            icon="checkmark"
            label={t('common:save')}
            disabled={empty || capture.running}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }
    >
      {saved && (
        <ListRow
          icon="checkmark"
          tone="success"
          title={t('field.saved', { name: saved.name })}
          detail={t('field.saved_hint')}
          onPress={() => navigation.navigate('Record', { id: saved.id })}
        />
      )}
      {empty && offers}
      {children}
      {!empty && offers}
      {work.picker && <BuildingPicker value={building?.id} {...work.picker} />}
    </FieldScreen>
  );
}
