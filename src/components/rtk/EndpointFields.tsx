import type { ReactNode } from 'react';
import { useController, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TcpEndpoint } from '@/src/contract/rtk';
import { PORTS, readAddress } from '@/src/domain/ntrip/address';
import type { Action } from '@/src/hooks/useAction';
import type { ContractForm } from '@/src/hooks/useContractForm';
import { FormNumber } from '../ui/FormFields';
import { Wrap } from '../ui/Section';
import { TextField } from '../ui/TextField';

/** Moves the parts of a whole address from the host field to their own. */
export function spreadAddress<Values extends TcpEndpoint, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  for (const [name, part] of Object.entries(readAddress(form.getValues().host) ?? {})) {
    form.setValue(name as Path<Values>, part, { shouldDirty: true, shouldValidate: true });
  }
}

/** On a phone the host field keeps the focus when Save is tapped, so a typed address is spread first. */
export function submitWithAddress<Values extends TcpEndpoint, Output>(
  form: ContractForm<Values, Output>,
): Action<[]> {
  return {
    busy: form.submit.busy,
    run() {
      spreadAddress(form);
      form.submit.run();
    },
  };
}

interface EndpointFieldsProps<Values extends TcpEndpoint, Output> {
  form: UseFormReturn<Values, unknown, Output>;
}

/** Host and port. An address is spread at once when it is pasted, and on leaving the field when it is typed. */
export function EndpointFields<Values extends TcpEndpoint, Output>({
  form,
}: EndpointFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation('rtk');
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'host' as Path<Values> });
  const host = String(value);

  return (
    <Wrap>
      <TextField
        ref={ref}
        label={t('form.host')}
        value={host}
        error={fieldState.error?.message}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onBlur={() => spreadAddress(form)}
        onChangeText={(text) => {
          onChange(text);
          if (Math.abs(text.length - host.length) > 1) spreadAddress(form);
        }}
        className="min-w-[10rem] flex-[3]"
      />
      <FormNumber
        control={control}
        name={'port' as Path<Values>}
        label={t('form.port')}
        {...PORTS}
        className="min-w-[5.5rem] flex-1"
      />
    </Wrap>
  );
}
