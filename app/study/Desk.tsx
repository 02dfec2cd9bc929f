import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { Button } from '@/src/components/ui/Button';
import { Wrap } from '@/src/components/ui/Section';
import { SplitView } from '@/src/components/ui/SplitView';
import type { StudyContent, StudyRow } from '@/src/hooks/study/useSaveRecord';
import { useIsWide } from '@/src/hooks/useTheme';
import type { StudyPlace } from '.';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { RecordSheet } from './RecordSheet';

interface DeskProps {
  title: string;
  controls: ReactNode;
  /** The result. */
  children: ReactNode;
  /** A button beside Save. */
  action?: ReactNode;
  /** What Save would keep. Null while there is nothing. */
  content: StudyContent | null;
  suggestedTitle: string;
  place?: StudyPlace;
  /** The record whose inputs are being changed. */
  editing?: StudyRow;
}

/** The frame of a screen whose controls give a result that can be saved. When wide, they stand side by side. */
export function Desk({
  title,
  controls,
  children,
  action,
  content,
  editing,
  ...record
}: DeskProps): ReactNode {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const [saving, setSaving] = useState(false);
  const release = useLeaveGuard(!!editing && !!content && !dequal(editing.payload, content.payload));

  function leaveIfEditing(): void {
    if (!editing) return;
    release();
    navigation.goBack();
  }

  const buttons = (
    <>
      {action}
      <Button
        icon="bookmark"
        label={t(editing ? 'record.save_changes' : 'record.save')}
        disabled={!content}
        onPress={() => setSaving(true)}
        className="grow"
      />
    </>
  );
  const sideBySide = (
    <SplitView
      list={
        <>
          <ScrollBody>{controls}</ScrollBody>
          <Wrap className="px-4 pb-3 pt-2">{buttons}</Wrap>
        </>
      }
      detail={
        <ScrollBody>
          <View className="w-full max-w-[720px] grow gap-2 self-center">{children}</View>
        </ScrollBody>
      }
    />
  );

  return (
    <Screen title={title} fixed={wide} fullWidth={wide} footer={!wide && buttons}>
      {wide ? sideBySide : controls}
      {!wide && children}
      {saving && content && (
        <RecordSheet
          {...record}
          content={content}
          editing={editing}
          onSaved={leaveIfEditing}
          onClose={() => setSaving(false)}
        />
      )}
    </Screen>
  );
}
