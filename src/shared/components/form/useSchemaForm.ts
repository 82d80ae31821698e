import {valibotResolver} from '@hookform/resolvers/valibot';
import {
  AppError,
  CODED_MESSAGES,
  packProblem,
  parseInput,
} from '@pumpsetu/domain';
import {useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {GenericSchema} from 'valibot';
import {useAction} from '../../hooks/useAction';

export interface SchemaForm<Input extends FieldValues> extends Pick<
  UseFormReturn<Input>,
  'control' | 'watch' | 'getValues' | 'setValue' | 'trigger' | 'reset'
> {
  submit(): Promise<void>;
  busy: boolean;
  /** Holds typing that has not been saved. */
  dirty: boolean;
  /** What went wrong, when no field on screen says it. */
  failure: unknown;
  /** The names of the fields on screen. */
  shown: Set<string>;
}

interface FormOptions<Input extends FieldValues, Output> {
  defaults: DefaultValues<NoInfer<Input>>;
  /** Whatever it throws is shown, beside its field where it names one. */
  onSubmit(values: NoInfer<Output>): Promise<unknown>;
}

/** A form checked by the same schema as its route. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  {defaults, onSubmit}: FormOptions<Input, Output>,
): SchemaForm<Input> {
  const [shown] = useState(() => new Set<string>());
  const [failure, setFailure] = useState<unknown>();
  const form = useForm<Input>({
    defaultValues: defaults,
    resolver: valibotResolver(schema, CODED_MESSAGES, {
      raw: true,
    }) as Resolver<Input>,
  });

  function show(error: unknown): void {
    const named = Object.entries(
      (error instanceof AppError && error.fields) || {},
    );
    const beside = named.filter(([name]) => shown.has(name));
    beside.forEach(([name, {code, details}], index) =>
      form.setError(
        name as Path<Input>,
        {message: packProblem(code, details)},
        {shouldFocus: index === 0},
      ),
    );
    const unseen = named[0]?.[1];
    if (beside.length === 0) {
      setFailure(unseen ? new AppError(unseen.code, unseen.details) : error);
    }
  }

  async function save(): Promise<void> {
    try {
      await onSubmit(parseInput(schema, form.getValues()));
      form.reset(form.getValues(), {keepValues: true});
    } catch (error) {
      show(error);
    }
  }

  const {run: submit, busy} = useAction(async () => {
    setFailure(undefined);
    // This pass marks the fields, and has them rechecked as the user corrects them.
    await form.handleSubmit(() => {})();
    await save();
  });

  return {...form, submit, busy, dirty: form.formState.isDirty, failure, shown};
}
