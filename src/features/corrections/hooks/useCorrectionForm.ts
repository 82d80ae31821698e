import type {Correction, Pump} from '@pumpsetu/domain';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {GenericSchema} from 'valibot';
import {useTranslator} from '../../../i18n';
import {
  askFirst,
  showToast,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';

const IRREVERSIBLE_CORRECTIONS: Correction[] = [
  'reverseSale',
  'transferWarranty',
  'voidWarranty',
  'replacePump',
  'cancelAmc',
];

export interface CorrectionForm<
  Input extends FieldValues,
> extends SchemaForm<Input> {
  correction: Correction;
  pump: Pump;
  isIrreversible: boolean;
}

interface CorrectionOptions<Input extends FieldValues, Output> {
  correction: Correction;
  pump: Pump;
  defaults: DefaultValues<NoInfer<Input>>;
  sendRequest(body: NoInfer<Output>): Promise<unknown>;
}

/** A form that confirms an irreversible `correction`, sends it, and navigates back. */
export function useCorrectionForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  {correction, pump, defaults, sendRequest}: CorrectionOptions<Input, Output>,
): CorrectionForm<Input> {
  const {t} = useTranslator();
  const router = useRouter();
  const isIrreversible = IRREVERSIBLE_CORRECTIONS.includes(correction);
  const form = useSchemaForm(schema, {
    defaults,
    async onSubmit(body) {
      await sendRequest(body);
      showToast(t('corrections.saved'));
      router.goBack();
    },
  });

  function confirmCorrection(): Promise<boolean> {
    const title = t(`corrections.title.${correction}`);
    return askFirst({
      icon: 'warning-outline',
      title,
      message: t('corrections.irreversible', {serial: pump.serial}),
      yes: title,
      no: t('common.back'),
    });
  }

  async function submitCorrection(): Promise<void> {
    // An invalid form skips the dialog; `submit` then only displays its errors.
    const needsConfirmation = isIrreversible && (await form.trigger());
    if (!needsConfirmation || (await confirmCorrection())) {
      await form.submit();
    }
  }

  return {...form, submit: submitCorrection, correction, pump, isIrreversible};
}
