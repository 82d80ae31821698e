import {
  assertNotFuture,
  dayInIndia,
  SaleInput,
  type SaleReceipt,
} from '@pumpsetu/domain';
import {omit} from 'lodash-es';
import {useState} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {
  showToast,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {useQueuedForm} from '../../sync';

const {warranty, ...saleEntries} = SaleInput.entries;

// With the switch off, `warranty` is neither validated nor sent.
const SaleValues = v.variant('hasWarranty', [
  v.object({hasWarranty: v.literal(false), ...saleEntries}),
  v.object({hasWarranty: v.literal(true), ...saleEntries, warranty}),
]);

interface SaleFormState {
  form: SchemaForm<v.InferInput<typeof SaleValues>>;
  isEditingQueuedItem: boolean;
  /** Set once the server has stored the sale. */
  receipt: SaleReceipt | undefined;
}

export function useSaleForm({
  serial,
  queuedId,
}: ScreenParams['SaleForm']): SaleFormState {
  const {t} = useTranslator();
  const router = useRouter();
  const {draft, send} = useQueuedForm('sale', queuedId);
  const [receipt, setReceipt] = useState<SaleReceipt>();

  const form = useSchemaForm(SaleValues, {
    defaults: {
      serial,
      customerMobile: '',
      customerName: '',
      saleDate: dayInIndia(new Date()),
      invoiceNo: '',
      mechanicMobile: '',
      hasWarranty: Boolean(draft?.body.warranty),
      warranty: {location: ''},
      ...draft?.body,
    },
    async onSubmit(values) {
      assertNotFuture('saleDate', values.saleDate, dayInIndia(new Date()));
      const result = await send(omit(values, 'hasWarranty'));
      if (result.sent) {
        setReceipt(result.response);
      } else {
        showToast(t('sales.queued'));
        router.replaceScreen('Sales');
      }
    },
  });

  return {form, receipt, isEditingQueuedItem: draft !== undefined};
}
