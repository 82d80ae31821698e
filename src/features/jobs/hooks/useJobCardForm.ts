import {formatRupees, type Complaint, type JobCard} from '@pumpsetu/domain';
import {isEqual} from 'lodash-es';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {jobsApi} from '../../../services/api/endpoints/jobs.api';
import {
  askFirst,
  showToast,
  useAction,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {uploadPhoto, type FormPhoto} from '../../media';
import type {Draft} from '../../sync';
import {deleteDraftPhotos, syncDraftPhotos} from '../draftPhotos';
import {
  JobCardFormSchema,
  toJobCardValues,
  type JobCardValues,
} from '../jobCardForm';

/** What happens after the job card is saved. */
type FollowUp = 'none' | 'submit' | 'orderSpares';

interface JobCardForm {
  form: SchemaForm<JobCardValues>;
  values: JobCardValues;
  /** True while the form shows unsaved changes from an earlier visit. */
  isRestored: boolean;
  saveJobCard(followUp: FollowUp): Promise<void>;
  setPhotos(photos: FormPhoto[]): Promise<void>;
  discardChanges(): void;
}

/** The job card form. Every unsaved change is persisted to `draft`. */
export function useJobCardForm(
  complaint: Complaint,
  draft: Draft<JobCardValues>,
): JobCardForm {
  const {t} = useTranslator();
  const router = useRouter();
  const complaintId = complaint.id;
  const followUpRef = useRef<FollowUp>('none');
  const [isRestored, setIsRestored] = useState(draft.value !== undefined);
  const [savedValues, setSavedValues] = useState(() =>
    toJobCardValues(complaint.jobCard),
  );

  const form = useSchemaForm(JobCardFormSchema, {
    defaults: draft.value ?? savedValues,
    async onSubmit({notes, lines, labour, photos}) {
      const photoUrls = await Promise.all(
        photos.map(photo => uploadPhoto(photo)),
      );
      const jobCard = await jobsApi.create({
        body: {complaintId, notes, lines, labour: labour ?? 0, photoUrls},
      });
      resetForm(toJobCardValues(jobCard));
      await runFollowUp(jobCard);
    },
  });
  const values = useWatch({control: form.control}) as JobCardValues;

  useEffect(() => {
    if (isEqual(values, savedValues)) {
      draft.clearValue();
    } else {
      draft.saveValue(values);
    }
  }, [draft, values, savedValues]);

  function resetForm(newValues: JobCardValues): void {
    deleteDraftPhotos(form.getValues('photos'));
    setSavedValues(newValues);
    setIsRestored(false);
    form.reset(newValues);
  }

  function confirmSubmission({total}: JobCard): Promise<boolean> {
    return askFirst({
      icon: 'paper-plane-outline',
      tone: 'blue',
      title: t('jobs.submitTitle', {total: formatRupees(total)}),
      message: t('jobs.submitMessage'),
      yes: t('jobs.confirmSubmit'),
      no: t('common.keepEditing'),
    });
  }

  async function runFollowUp(jobCard: JobCard): Promise<void> {
    const followUp = followUpRef.current;
    if (followUp === 'orderSpares') {
      router.openScreen('SpareOrderForm', {complaintId});
    } else if (followUp === 'submit' && (await confirmSubmission(jobCard))) {
      await jobsApi.submit({params: {id: jobCard.id}});
      showToast(t('jobs.submitted'));
      router.goBack();
    } else {
      showToast(t('jobs.saved'));
    }
  }

  const saveAction = useAction(async (followUp: FollowUp) => {
    followUpRef.current = followUp;
    await form.submit();
    followUpRef.current = 'none';
  });
  const photoChange = useAction(async (photos: FormPhoto[]) =>
    form.setValue('photos', await syncDraftPhotos(values.photos, photos)),
  );

  return {
    form,
    values,
    isRestored,
    saveJobCard: saveAction.run,
    setPhotos: photoChange.run,
    discardChanges: () => resetForm(savedValues),
  };
}
