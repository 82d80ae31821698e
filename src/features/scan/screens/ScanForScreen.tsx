import {can, stockKeeperOf} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Button, Screen, useRouter} from '../../../shared';
import {SerialScanner} from '../components/SerialScanner';
import {StockPicker} from '../components/StockPicker';
import {useSerialLookup} from '../hooks/useSerialLookup';
import {ScanScreen} from './ScanScreen';

const FORMS = [
  {purpose: 'sale', screen: 'SaleForm', permission: 'recordSale'},
  {purpose: 'warranty', screen: 'WarrantyForm', permission: 'registerWarranty'},
  {purpose: 'complaint', screen: 'ComplaintForm', permission: 'raiseComplaint'},
  {purpose: 'amc', screen: 'AmcForm', permission: 'sellAmc'},
] as const;

const LIST_SCREENS: Partial<
  Record<ScreenParams['ScanFor']['purpose'], 'Sales' | 'Warranties'>
> = {
  sale: 'Sales',
  warranty: 'Warranties',
};

interface FormScannerProps {
  form: (typeof FORMS)[number];
}

function FormScanner({form}: FormScannerProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const profile = useProfile();
  const hasStock = stockKeeperOf(profile) !== null;
  const listScreen = profile.role !== 'customer' && LIST_SCREENS[form.purpose];

  function openForm(serial: string): void {
    router.replaceScreen(form.screen, {serial});
  }
  const verifyAndOpenForm = useSerialLookup(openForm);

  return (
    <Screen
      title={t(`scan.title.${form.purpose}`)}
      layout="form"
      actions={
        listScreen && (
          <Button
            kind="plain"
            label={t(`nav.${listScreen}`)}
            onPress={() => router.openScreen(listScreen)}
          />
        )
      }>
      <SerialScanner onSerial={verifyAndOpenForm} />
      {form.purpose === 'sale' && hasStock && <StockPicker onPick={openForm} />}
    </Screen>
  );
}

/** Reads a serial, then replaces itself with the form for `purpose`. */
export function ScanForScreen({
  purpose,
}: ScreenParams['ScanFor']): ReactElement {
  const {role} = useProfile();
  // In a browser `purpose` comes from the URL, so it may be unknown or forbidden.
  const form = FORMS.find(
    entry => entry.purpose === purpose && can(role, entry.permission),
  );
  return form ? <FormScanner form={form} /> : <ScanScreen />;
}
