import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  ChipChoice,
  ChipStrip,
  ReportFilterChip,
  useRouter,
} from '../../../shared';

interface PayoutFiltersProps {
  params: ScreenParams['Payouts'];
  /** True if the screen groups by partner while no status is selected. */
  groupsByPartner: boolean;
}

export function PayoutFilters({
  params: {status, from, to, branchId},
  groupsByPartner,
}: PayoutFiltersProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <ChipStrip>
      <ReportFilterChip params={{from, to, branchId}} />
      <ChipChoice
        label={t('common.status')}
        value={status}
        options={[
          {
            value: undefined,
            label: t(groupsByPartner ? 'payouts.byPartner' : 'common.all'),
          },
          {value: 'due', label: t('payouts.status.due')},
          {value: 'paid', label: t('payouts.status.paid')},
        ]}
        onChange={value => router.setParams({status: value})}
      />
    </ChipStrip>
  );
}
