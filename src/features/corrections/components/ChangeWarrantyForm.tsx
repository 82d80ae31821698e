import {dayInIndia, WarrantyChange, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {DayField, TextField} from '../../../shared';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

interface ChangeWarrantyFormProps {
  pump: Pump;
  warranty: NonNullable<Pump['warranty']>;
}

export function ChangeWarrantyForm({
  pump,
  warranty: {id, startDate, endDate, location},
}: ChangeWarrantyFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useCorrectionForm(WarrantyChange, {
    correction: 'changeWarranty',
    pump,
    defaults: {startDate, endDate, location: location ?? '', reason: ''},
    sendRequest: values =>
      correctionsApi.changeWarranty({
        params: {id},
        // The server derives an omitted `endDate` from `startDate`.
        body: {
          ...values,
          endDate: values.endDate === endDate ? undefined : values.endDate,
        },
      }),
  });

  return (
    <CorrectionLayout form={form}>
      <DayField
        form={form}
        name="startDate"
        label={t('warranty.startDate')}
        max={dayInIndia(new Date())}
      />
      <DayField
        form={form}
        name="endDate"
        label={t('warranty.endDate')}
        hint={t('corrections.endDateHint')}
      />
      <TextField
        form={form}
        name="location"
        kind="paragraph"
        label={t('warranty.location')}
      />
    </CorrectionLayout>
  );
}
