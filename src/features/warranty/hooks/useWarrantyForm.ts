import {
  assertNotFuture,
  dayInIndia,
  WarrantyInput,
  type Pump,
  type WarrantyReceipt,
} from '@pumpsetu/domain';
import {useEffect, useState} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {FormPhoto} from '../../../services/photos';
import {useProfile} from '../../../services/session';
import {
  showToast,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {usePump} from '../../pumps';
import {useQueuedForm} from '../../sync';

const WarrantyValues = v.object({
  ...v.omit(WarrantyInput, ['billPhotoUrl']).entries,
  photos: v.array(FormPhoto),
});
type WarrantyValues = v.InferInput<typeof WarrantyValues>;

interface WarrantyFormState {
  form: SchemaForm<WarrantyValues>;
  isEditingQueuedItem: boolean;
  /** Set once the server has stored the warranty. */
  receipt: WarrantyReceipt | undefined;
}

/** Prefills from `sale`, which the server returns only to users who may read it. */
function buildDefaults(
  serial: string,
  isDealer: boolean,
  sale?: Pump['sale'],
): WarrantyValues {
  const defaults = {
    serial,
    purchaseDate: sale?.saleDate ?? dayInIndia(new Date()),
    location: '',
    photos: [],
  };
  return isDealer
    ? {
        ...defaults,
        customerMobile: sale?.customerMobile ?? '',
        customerName: sale?.customerName ?? '',
      }
    : defaults;
}

export function useWarrantyForm({
  serial,
  queuedId,
}: ScreenParams['WarrantyForm']): WarrantyFormState {
  const {t} = useTranslator();
  const router = useRouter();
  const isDealer = useProfile().role === 'dealer';
  const sale = usePump(serial).data?.sale;
  const {draft, send} = useQueuedForm('warranty', queuedId);
  const [receipt, setReceipt] = useState<WarrantyReceipt>();

  const form = useSchemaForm(WarrantyValues, {
    defaults: draft
      ? {...draft.body, photos: draft.photos}
      : buildDefaults(serial, isDealer, sale),
    async onSubmit({photos, ...body}) {
      assertNotFuture(
        'purchaseDate',
        body.purchaseDate,
        dayInIndia(new Date()),
      );
      const result = await send(body, photos);
      if (result.sent) {
        setReceipt(result.response);
      } else {
        showToast(t('warranty.queued'));
        router.replaceScreen(isDealer ? 'Warranties' : 'MyProducts');
      }
    },
  });

  // The lookup may finish after the user has started typing.
  const {reset} = form;
  useEffect(() => {
    if (sale && !draft) {
      reset(buildDefaults(serial, isDealer, sale), {
        keepDirtyValues: true,
        keepDirty: true,
      });
    }
  }, [sale, draft, serial, isDealer, reset]);

  return {form, receipt, isEditingQueuedItem: draft !== undefined};
}
