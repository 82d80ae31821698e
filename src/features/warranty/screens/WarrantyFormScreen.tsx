import {addMonths, dayInIndia, isDay} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {DayField, TextField} from '../../../shared';
import {PhotoPicker} from '../../media';
import {ClaimFormScreen, CustomerFields, usePump} from '../../pumps';
import {WarrantyReceiptView} from '../components/WarrantyReceiptView';
import {useWarrantyForm} from '../hooks/useWarrantyForm';

export function WarrantyFormScreen(
  params: ScreenParams['WarrantyForm'],
): ReactElement {
  const {t, dayText} = useTranslator();
  const {role} = useProfile();
  const {form, receipt, isEditingQueuedItem} = useWarrantyForm(params);
  const [purchaseDate, photos] = form.watch(['purchaseDate', 'photos']);
  const model = usePump(params.serial).data?.model;
  const endDate =
    model && isDay(purchaseDate)
      ? addMonths(purchaseDate, model.warrantyMonths)
      : undefined;

  if (receipt) {
    return <WarrantyReceiptView receipt={receipt} />;
  }
  return (
    <ClaimFormScreen
      purpose="warranty"
      serial={params.serial}
      form={form}
      submitLabel={t('warranty.save')}
      isEditingQueuedItem={isEditingQueuedItem}>
      {role === 'dealer' && <CustomerFields form={form} />}
      <DayField
        form={form}
        name="purchaseDate"
        label={t('warranty.purchaseDate')}
        hint={
          endDate && t('warranty.purchaseDateHint', {date: dayText(endDate)})
        }
        max={dayInIndia(new Date())}
      />
      <TextField
        form={form}
        name="location"
        kind="paragraph"
        label={t('warranty.location')}
        hint={t('warranty.locationHint')}
      />
      <PhotoPicker
        label={t('warranty.billPhoto')}
        photos={photos}
        max={1}
        onChange={nextPhotos =>
          form.setValue('photos', nextPhotos, {shouldDirty: true})
        }
        optional
      />
    </ClaimFormScreen>
  );
}
