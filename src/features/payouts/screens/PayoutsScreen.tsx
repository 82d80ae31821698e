import {can} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useProfile} from '../../../services/session';
import {PayoutFilters} from '../components/PayoutFilters';
import {PartnerDuesScreen} from './PartnerDuesScreen';
import {PayoutLinesScreen} from './PayoutLinesScreen';

/** Head office starts from the amounts due by partner; partners and filtered lists show single payouts. */
export function PayoutsScreen(params: ScreenParams['Payouts']): ReactElement {
  const isHeadOffice = can(useProfile().role, 'administer');
  const groupsByPartner =
    isHeadOffice && !params.partnerId && !params.from && !params.to;
  const filters = (
    <PayoutFilters params={params} groupsByPartner={groupsByPartner} />
  );
  return groupsByPartner && !params.status ? (
    <PartnerDuesScreen branchId={params.branchId} filters={filters} />
  ) : (
    <PayoutLinesScreen params={params} filters={filters} />
  );
}
