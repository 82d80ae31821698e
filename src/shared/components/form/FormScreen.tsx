import {isTransientError} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Screen, type ScreenProps} from '../layout/Screen';
import {Button} from '../ui/Button';
import {ErrorCallout} from '../ui/Callout';
import {Sheet} from '../ui/Sheet';
import {useAskToDiscard, useDiscardGuard} from './useDiscardGuard';
import type {SchemaForm} from './useSchemaForm';

interface SubmitProps<Input extends FieldValues> {
  form: SchemaForm<Input>;
  submitLabel: string;
}

/** A form's main button, under whatever went wrong the last time. */
export function SubmitButton<Input extends FieldValues>({
  form,
  submitLabel,
  disabled,
}: SubmitProps<Input> & {disabled?: boolean}): ReactElement {
  return (
    <>
      <ErrorCallout
        error={form.failure}
        onRetry={isTransientError(form.failure) ? form.submit : undefined}
      />
      <Button
        label={submitLabel}
        busy={form.busy}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}

type FormScreenProps<Input extends FieldValues> = SubmitProps<Input> &
  Omit<ScreenProps, 'layout'>;

export function FormScreen<Input extends FieldValues>({
  form,
  submitLabel,
  footer,
  ...screen
}: FormScreenProps<Input>): ReactElement {
  useDiscardGuard(form.dirty && !form.busy);
  return (
    <Screen
      {...screen}
      layout="form"
      footer={
        <>
          {footer}
          <SubmitButton form={form} submitLabel={submitLabel} />
        </>
      }
    />
  );
}

interface FormSheetProps<Input extends FieldValues> extends SubmitProps<Input> {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A field or two, asked for without leaving the screen. */
export function FormSheet<Input extends FieldValues>({
  form,
  submitLabel,
  title,
  onClose,
  children,
}: FormSheetProps<Input>): ReactElement {
  const askToDiscard = useAskToDiscard();

  async function close(): Promise<void> {
    if (!form.dirty || (await askToDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={close}>
      {children}
      <SubmitButton form={form} submitLabel={submitLabel} />
    </Sheet>
  );
}
