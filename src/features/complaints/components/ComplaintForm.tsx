import {findComplaintError, MAX_COMPLAINT_PHOTOS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {dotted, FormScreen, SummaryCard, TextField} from '../../../shared';
import {PhotoPicker} from '../../media';
import {IneligiblePumpScreen, usePump} from '../../pumps';
import {useComplaintForm} from '../hooks/useComplaintForm';
import {FaultField} from './FaultField';
import {OpenComplaintWarning} from './OpenComplaintWarning';

export function ComplaintForm(
  params: ScreenParams['ComplaintForm'],
): ReactElement {
  const {t} = useTranslator();
  const {serial, queuedId} = params;
  const profile = useProfile();
  const isCustomer = profile.role === 'customer';
  const {data: pump, error: lookupError} = usePump(serial);
  const {form, selectCategory} = useComplaintForm(params, pump);
  const isSerialEditable = !serial || queuedId || (lookupError && !pump);

  // With a `lookupError`, `pump` is a cached copy that may be outdated, so the server decides.
  const errorCode = pump && !lookupError && findComplaintError(profile, pump);
  if (errorCode && !form.dirty && !queuedId) {
    return (
      <IneligiblePumpScreen
        purpose="complaint"
        pump={pump}
        errorCode={errorCode}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('complaints.raise')}
      submitLabel={t('complaints.send')}>
      {isSerialEditable ? (
        <TextField
          form={form}
          name="serial"
          kind="code"
          label={t('common.serial')}
        />
      ) : (
        <>
          <SummaryCard
            icon="water-outline"
            tone="blue"
            title={pump?.model.name ?? t('complaints.pump')}
            subtitle={dotted(serial, !isCustomer && pump?.holder?.name)}
          />
          <OpenComplaintWarning serial={serial} />
        </>
      )}
      <FaultField form={form} onSelect={selectCategory} />
      <TextField
        form={form}
        name="description"
        kind="paragraph"
        label={t('complaints.description')}
      />
      <PhotoPicker
        optional
        label={t('complaints.photos')}
        photos={form.watch('photos')}
        max={MAX_COMPLAINT_PHOTOS}
        onChange={photos =>
          form.setValue('photos', photos, {shouldDirty: true})
        }
      />
      {!isCustomer && !pump?.holder && (
        <TextField
          optional
          form={form}
          name="customerName"
          kind="name"
          label={t('common.customerName')}
        />
      )}
      <TextField
        form={form}
        name="contact"
        kind="phone"
        label={t('complaints.contact')}
      />
      <TextField
        optional
        form={form}
        name="address"
        kind="paragraph"
        label={t('complaints.location')}
      />
    </FormScreen>
  );
}
