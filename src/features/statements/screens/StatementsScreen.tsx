import {can, dayInIndia, field, toMonth} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useProfile} from '../../../services/session';
import {StationStatementScreen} from './StationStatementScreen';
import {StationTotalsScreen} from './StationTotalsScreen';

/** A station's own statement. Head office gets that of `ssId`, or without it every station's totals. */
export function StatementsScreen(
  params: ScreenParams['Statements'],
): ReactElement {
  const profile = useProfile();
  const ssId = can(profile.role, 'administer') ? params.ssId : profile.id;
  const month = v.is(field.month, params.month)
    ? params.month
    : toMonth(dayInIndia(new Date()));
  return ssId ? (
    <StationStatementScreen month={month} ssId={ssId} />
  ) : (
    <StationTotalsScreen month={month} />
  );
}
