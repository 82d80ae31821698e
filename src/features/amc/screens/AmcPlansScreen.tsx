import {amcPayout, formatRupees, type AmcPlan} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {amcPlansApi} from '../../../services/api/endpoints/amc.api';
import {
  AppText,
  Badge,
  Button,
  dotted,
  RecordList,
  Screen,
  SummaryCard,
  useRouter,
} from '../../../shared';

/** "₹200 (10%)" */
function formatPayout(plan: AmcPlan): string {
  return `${formatRupees(amcPayout(plan))} (${plan.payoutPct}%)`;
}

export function AmcPlansScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const plans = usePages(amcPlansApi.list, {query: {}});
  const addAction = {
    label: t('amc.addPlan'),
    onPress: (): void => router.openScreen('AmcPlanForm'),
  };

  function renderStatus({active}: AmcPlan): ReactElement {
    return (
      <Badge
        tone={active ? 'green' : 'gray'}
        label={t(active ? 'amc.onSale' : 'common.inactive')}
      />
    );
  }

  return (
    <Screen
      title={t('nav.AmcPlans')}
      layout="list"
      actions={<Button kind="plain" icon="add" {...addAction} />}>
      <RecordList
        rows={plans}
        keyOf={plan => plan.id}
        onOpen={({id}) => router.openScreen('AmcPlanForm', {id})}
        card={(plan, open) => (
          <SummaryCard
            icon="pricetags-outline"
            tone="violet"
            title={plan.name}
            subtitle={dotted(
              t('amc.monthCount', {count: plan.months}),
              t('amc.payoutAmount', {amount: formatPayout(plan)}),
            )}
            trailing={
              <>
                <AppText bold>{formatRupees(plan.price)}</AppText>
                {!plan.active && renderStatus(plan)}
              </>
            }
            onPress={open}
          />
        )}
        columns={[
          {
            title: t('amc.planName'),
            cell: plan => plan.name,
            bold: true,
            flex: 2,
          },
          {title: t('common.status'), cell: renderStatus},
          {title: t('amc.months'), cell: plan => plan.months, align: 'right'},
          {
            title: t('amc.price'),
            cell: plan => formatRupees(plan.price),
            align: 'right',
          },
          {title: t('amc.payout'), cell: formatPayout, align: 'right'},
        ]}
        empty={{
          icon: 'pricetags-outline',
          title: t('amc.noPlans'),
          hint: t('amc.noPlansHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
