import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {SwitchField, TextField} from '../../../shared';
import {ClaimFormScreen} from '../../pumps';
import {SaleFields} from '../components/SaleFields';
import {SaleReceiptView} from '../components/SaleReceiptView';
import {useSaleForm} from '../hooks/useSaleForm';

export function SaleFormScreen(params: ScreenParams['SaleForm']): ReactElement {
  const {t} = useTranslator();
  const {role} = useProfile();
  const {form, receipt, isEditingQueuedItem} = useSaleForm(params);

  if (receipt) {
    return <SaleReceiptView receipt={receipt} />;
  }
  return (
    <ClaimFormScreen
      purpose="sale"
      serial={params.serial}
      form={form}
      submitLabel={t('sales.save')}
      isEditingQueuedItem={isEditingQueuedItem}>
      <SaleFields form={form} />
      {role === 'dealer' && (
        <>
          <SwitchField
            form={form}
            name="hasWarranty"
            icon="shield-checkmark-outline"
            tone="green"
            label={t('sales.withWarranty')}
          />
          {form.watch('hasWarranty') && (
            <TextField
              form={form}
              name="warranty.location"
              kind="paragraph"
              label={t('warranty.location')}
              hint={t('warranty.locationHint')}
            />
          )}
          <TextField
            form={form}
            name="mechanicMobile"
            kind="phone"
            label={t('sales.mechanicMobile')}
            hint={t('sales.mechanicHint')}
            optional
          />
        </>
      )}
    </ClaimFormScreen>
  );
}
