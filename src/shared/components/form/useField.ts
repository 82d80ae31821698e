import {unpackProblem} from '@pumpsetu/domain';
import {useEffect} from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import type {SchemaForm} from './useSchemaForm';

export interface FieldProps<Input extends FieldValues> {
  form: SchemaForm<Input>;
  name: Path<Input>;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface Field<Input extends FieldValues> {
  field: ControllerRenderProps<Input>;
  error: string | undefined;
}

export function useField<Input extends FieldValues>(
  {control, shown}: SchemaForm<Input>,
  name: Path<Input>,
): Field<Input> {
  const {problemText} = useTranslator();
  const {field, fieldState} = useController({control, name});

  useEffect(() => {
    shown.add(name);
    return () => {
      shown.delete(name);
    };
  }, [shown, name]);

  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return {field, error: message && problemText(unpackProblem(message))};
}
