import {fillField, pressButton} from './renderApp';

/** Opens the sale form for `serial` from Home, fills it in and submits it. */
export async function submitSale(serial: string) {
  await pressButton('Sale');
  await fillField('Serial number', serial);
  await pressButton('Find pump');
  await fillField('Customer mobile', '9876504321');
  await fillField('Customer name', 'Sample Buyer');
  await fillField('Invoice number', 'AM/1042');
  await pressButton('Save sale');
}
