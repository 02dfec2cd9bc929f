import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { CodedError } from '@/src/domain/errors';
import { loadContract, type Contract } from '@/src/services/contract';
import { useAction, type Action } from './useAction';
import { useErrorText } from './useWords';

export interface ContractForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /** Checks the fields, shows each error beside its field, and otherwise calls `onValid`. */
  submit: Action<[]>;
}

interface FormOptions<Input, Output> {
  schema(contract: Contract): z.ZodType<Output, Input>;
  initial: NoInfer<DefaultValues<Input>>;
  onValid(values: NoInfer<Output>): Promise<unknown>;
  /** The field beside which a failure of `onValid` is shown. Without one it is a toast. */
  failuresAt?: NoInfer<Path<Input>>;
}

/** A schema words a rule of its own by giving an error code as the message. */
function errorOf(issue: z.core.$ZodIssue): CodedError {
  if (/^\w+\.\w+$/.test(issue.message)) return new CodedError(issue.message);
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return new CodedError('common.too_long', { limit: Number(issue.maximum) });
  }
  const isBlank =
    issue.code === 'invalid_type' ||
    (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum === 1);
  return new CodedError(isBlank ? 'common.empty' : 'common.invalid');
}

/** A form checked by the same schema as the server. */
export function useContractForm<Input extends FieldValues, Output>({
  schema,
  initial,
  onValid,
  failuresAt,
}: FormOptions<Input, Output>): ContractForm<Input, Output> {
  const errorText = useErrorText();
  const form = useForm<Input, unknown, Output>({
    defaultValues: initial,
    async resolver(values, _context, options) {
      const result = schema(await loadContract()).safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors = result.error.issues.map((issue) => [
        issue.path.join('.'),
        { type: issue.code, message: errorText(errorOf(issue)) },
      ]);
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors.reverse()), options) };
    },
  });
  const submit = useAction(() =>
    form
      .handleSubmit((values) => onValid(values))()
      .catch((error: unknown) => {
        if (!failuresAt) throw error;
        form.setError(failuresAt, { message: errorText(error) });
      }),
  );
  return { ...form, submit };
}
