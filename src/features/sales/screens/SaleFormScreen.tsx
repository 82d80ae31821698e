import {dayInIndia} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {DayField, FieldPair, SwitchField, TextField} from '../../../shared';
import {ClaimFormScreen, CustomerFields} from '../../pumps';
import {SaleReceiptView} from '../components/SaleReceiptView';
import {useSaleForm} from '../hooks/useSaleForm';

export function SaleFormScreen(params: ScreenParams['SaleForm']): ReactElement {
  const {t} = useWording();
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
      <CustomerFields form={form} />
      <FieldPair>
        <DayField
          form={form}
          name="saleDate"
          label={t('sales.saleDate')}
          max={dayInIndia(new Date())}
        />
        <TextField
          form={form}
          name="invoiceNo"
          kind="code"
          label={t('sales.invoiceNo')}
        />
      </FieldPair>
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
