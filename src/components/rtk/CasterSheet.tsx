import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CasterLogin, NtripForm } from '@/src/contract/rtk';
import { USUAL_CASTER_PORT } from '@/src/domain/ntrip/address';
import { useAction } from '@/src/hooks/useAction';
import { useContractForm } from '@/src/hooks/useContractForm';
import { loadContract } from '@/src/services/contract';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { EndpointFields, spreadAddress, submitWithAddress } from './EndpointFields';
import { MountpointSheet } from './MountpointSheet';

const blank: NtripForm = {
  host: '',
  port: USUAL_CASTER_PORT,
  mountpoint: '',
  username: '',
  password: '',
  frame: '',
  version: 2,
};
const usualFrames = ['CGCS2000', 'WGS84', 'ITRF2008', 'TWD97'].map((value) => ({ value, label: value }));
const versions = ([2, 1] as const).map((value) => ({ value, label: `NTRIP ${value}` }));
const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

interface CasterSheetProps {
  /** Absent for a new caster. */
  initial?: NtripForm;
  onSave(form: NtripForm): Promise<void>;
  onRemove?(): void;
  onClose(): void;
}

export function CasterSheet({ initial, onSave, onRemove, onClose }: CasterSheetProps): ReactNode {
  const { t } = useTranslation('rtk');
  const form = useContractForm({
    schema: (contract) => contract.ntripFormSchema,
    initial: initial ?? blank,
    onValid: (values) => onSave(values).then(onClose),
  });
  const { control } = form;
  const frame = useController({ control, name: 'frame' }).field;
  const version = useController({ control, name: 'version' }).field;
  const [browsing, setBrowsing] = useState<CasterLogin | null>(null);

  const browse = useAction(async () => {
    spreadAddress(form);
    if (!(await form.trigger(['host', 'port', 'username', 'password']))) return;
    setBrowsing((await loadContract()).casterLoginSchema.parse(form.getValues()));
  });

  function pick(mountpoint: string): void {
    form.setValue('mountpoint', mountpoint, { shouldDirty: true, shouldValidate: true });
    setBrowsing(null);
  }

  return (
    <FormSheet
      title={t('casters.form_title')}
      submit={submitWithAddress(form)}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Text variant="small" ink="secondary">
        {t('casters.paste_hint')}
      </Text>
      <EndpointFields form={form} />
      <Wrap>
        <FormText
          control={control}
          name="username"
          label={t('form.username')}
          {...verbatim}
          className="min-w-[8rem] flex-1"
        />
        <FormText
          control={control}
          name="password"
          label={t('form.password')}
          secureTextEntry
          {...verbatim}
          className="min-w-[8rem] flex-1"
        />
      </Wrap>
      <FormText control={control} name="mountpoint" label={t('form.mountpoint')} {...verbatim} />
      <Button variant="secondary" icon="list" label={t('mountpoints.browse')} onPress={browse.run} />
      <FormText
        control={control}
        name="frame"
        label={t('form.frame')}
        placeholder={t('form.optional')}
        hint={t('form.frame_hint')}
      />
      <Choices
        bare
        label={t('form.usual_frames')}
        options={usualFrames}
        value={frame.value}
        onChange={frame.onChange}
      />
      <Choices
        label={t('form.version')}
        options={versions}
        value={version.value}
        onChange={version.onChange}
      />
      {onRemove && <Button variant="danger" icon="trash" label={t('casters.remove')} onPress={onRemove} />}
      {browsing && <MountpointSheet login={browsing} onPick={pick} onClose={() => setBrowsing(null)} />}
    </FormSheet>
  );
}
