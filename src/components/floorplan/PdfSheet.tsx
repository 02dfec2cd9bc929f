import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodedError } from '@/src/domain/errors';
import { useToast } from '@/src/hooks/useToast';
import type { PdfFile } from '@/src/services/floorplan';
import { IconButton } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { NumberField } from '../ui/NumberField';
import { Loading } from '../ui/Progress';
import { Text } from '../ui/Text';

const STEP = 'mt-[1.6rem] rounded-lg border border-border bg-surface';

interface PdfSheetProps {
  pdf: PdfFile;
  onPicture(uri: string): void;
  onClose(): void;
}

/** Asks which page of a PDF is the plan. */
export function PdfSheet({ pdf, onPicture, onClose }: PdfSheetProps): ReactNode {
  const { t } = useTranslation('floorplan');
  const toast = useToast();
  // Made for each sheet, because a lazy component never tries a failed download again.
  const [PdfPage] = useState(() => lazy(() => import('./PdfPage')));
  const [page, setPage] = useState(1);
  const [shown, setShown] = useState({ page: 0, total: 1 });
  const [chosen, setChosen] = useState(false);
  const { total } = shown;

  function giveUp(code: string): void {
    toast.error(new CodedError(code, { name: pdf.name }));
    onClose();
  }

  return (
    <FormSheet
      title={t('pdf.title')}
      submitLabel={t('pdf.use')}
      submit={{ busy: chosen, run: () => setChosen(true) }}
      incomplete={shown.page !== page}
      onClose={onClose}
    >
      <View
        role="group"
        aria-label={t('pdf.preview', { page, total })}
        className="aspect-[4/3] w-full overflow-hidden rounded-lg bg-border"
      >
        <ErrorBoundary fallback={null} onError={() => giveUp('common.not_loaded')}>
          <Suspense>
            <PdfPage
              dom={{ scrollEnabled: false, style: { flex: 1 } }}
              locate={pdf.locate}
              page={page}
              chosen={chosen}
              onShown={async (drawn, pageCount) => setShown({ page: drawn, total: pageCount })}
              onPicture={async (uri) => onPicture(uri)}
              onFailure={async (reason) => giveUp(`floorplan.${reason}`)}
            />
          </Suspense>
        </ErrorBoundary>
        {shown.page !== page && (
          <View className="absolute inset-0">
            <Loading />
          </View>
        )}
      </View>
      {total > 1 && (
        <View className="flex-row items-start gap-2">
          <IconButton
            icon="chevron-back"
            label={t('pdf.previous')}
            disabled={page === 1 || chosen}
            onPress={() => setPage(page - 1)}
            className={STEP}
          />
          <NumberField
            whole
            label={t('pdf.page')}
            unit={`/ ${total}`}
            min={1}
            max={total}
            value={page}
            readOnly={chosen}
            selectTextOnFocus
            onChange={(typed) => typed && setPage(typed)}
            className="flex-1"
          />
          <IconButton
            icon="chevron-forward"
            label={t('pdf.next')}
            disabled={page === total || chosen}
            onPress={() => setPage(page + 1)}
            className={STEP}
          />
        </View>
      )}
      <Text variant="caption" ink="secondary">
        {t('pdf.hint')}
      </Text>
    </FormSheet>
  );
}
