import {ComplaintInput, type FaultCategory, type Pump} from '@pumpsetu/domain';
import {useEffect} from 'react';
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
import {useQueuedForm} from '../../sync';

const ComplaintFormSchema = v.object({
  ...v.omit(ComplaintInput, ['photoUrls', 'raisedAt']).entries,
  photos: v.array(FormPhoto),
});
export type ComplaintValues = v.InferInput<typeof ComplaintFormSchema>;

interface ComplaintForm {
  form: SchemaForm<ComplaintValues>;
  /** Sets the category, and prefills the description unless the user has written one. */
  selectCategory(category: FaultCategory): void;
}

export function useComplaintForm(
  {serial = '', queuedId}: ScreenParams['ComplaintForm'],
  pump: Pump | undefined,
): ComplaintForm {
  const {t} = useTranslator();
  const router = useRouter();
  const {role, mobile} = useProfile();
  const {draft, send} = useQueuedForm('complaint', queuedId);

  const form = useSchemaForm(ComplaintFormSchema, {
    defaults: {
      serial,
      description: '',
      contact: role === 'customer' ? mobile : '',
      address: '',
      customerName: '',
      ...draft?.body,
      category: draft?.body.category,
      photos: draft?.photos ?? [],
    },
    async onSubmit({photos, ...body}) {
      const result = await send(body, photos);
      if (result.sent) {
        const {id, number} = result.response;
        showToast(t('complaints.sent', {number}));
        router.replaceScreen('Complaint', {id});
      } else {
        showToast(t('complaints.queued'));
        router.replaceScreen('Complaints');
      }
    },
  });
  const {getValues, setValue} = form;

  const holderMobile = pump?.holderShown ? pump.holder?.mobile : undefined;
  const location = pump?.warranty?.location;
  useEffect(() => {
    if (holderMobile && !getValues('contact')) {
      setValue('contact', holderMobile);
    }
    if (location && !getValues('address')) {
      setValue('address', location);
    }
  }, [holderMobile, location, getValues, setValue]);

  function selectCategory(category: FaultCategory): void {
    const {category: previous, description} = getValues();
    const options = {shouldDirty: true, shouldValidate: true};
    const isPrefilled =
      previous && description === t(`complaints.prefill.${previous}`);
    if (isPrefilled || !description.trim()) {
      setValue('description', t(`complaints.prefill.${category}`), options);
    }
    setValue('category', category, options);
  }

  return {form, selectCategory};
}
