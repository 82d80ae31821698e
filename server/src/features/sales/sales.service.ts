import {
  AppError,
  assertNotFuture,
  saleFlags,
  type SaleInput,
  type SaleReceipt,
} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {raiseFlags} from '../flags/raiseFlags';
import {notify} from '../inbox/notify';
import {claimPump} from '../pumps/claimPump';
import {registerWarranty} from '../warranty/warranty.service';
import {storeSale} from './storeSale';

export async function recordSale(
  context: Context,
  input: SaleInput,
): Promise<SaleReceipt> {
  const {user, today} = context;
  const {serial} = input;
  if (user.role !== 'dealer' && (input.warranty || input.mechanicMobile)) {
    throw new AppError('not_allowed');
  }
  assertNotFuture('saleDate', input.saleDate, today);

  const pump = await claimPump(context, serial, 'sale');
  const sale = await storeSale(context, {seller: user, pump, input});
  await raiseFlags(
    context,
    {serial, recordKind: 'sale', recordId: sale.id},
    saleFlags(user, pump),
  );
  await notify(context, [pump.dealerId], {
    kind: 'stock_sold_elsewhere',
    label: serial,
    targetId: serial,
  });
  if (!input.warranty) {
    return {...sale, warranty: null};
  }

  const warranty = await registerWarranty(context, {
    ...input,
    purchaseDate: input.saleDate,
    location: input.warranty.location,
  });
  return {...sale, warranty, points: sale.points + warranty.points};
}
