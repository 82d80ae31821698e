import {can, dayInIndia, listRecentMonths} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages, useRecord} from '../../../services/api';
import {
  rewardsApi,
  schemesApi,
} from '../../../services/api/endpoints/rewards.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  ErrorCallout,
  Placeholder,
  Screen,
  useRouter,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {EarningRulesButton} from '../components/EarningRulesButton';
import {Ledger} from '../components/Ledger';
import {PointsOverview} from '../components/PointsOverview';

const FILTER_MONTH_COUNT = 24;

function PartnerRewards(
  filters: ScreenParams['Rewards'] & {userId: string},
): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {userId} = filters;
  const isOwn = useProfile().id === userId;
  const {
    data: summary,
    error,
    reload,
  } = useRecord(rewardsApi.summary, {query: {userId}});
  const fallback = error ? (
    <ErrorCallout error={error} onRetry={reload} />
  ) : (
    <Placeholder rows={1} />
  );

  return (
    <Screen
      title={t('nav.Rewards')}
      layout="list"
      actions={
        <>
          <ExportButton name="ledger" request={{query: filters}} />
          <Button
            kind="plain"
            label={t('rewards.requests')}
            onPress={() =>
              router.openScreen('Redemptions', isOwn ? {} : {userId})
            }
          />
          {summary && <EarningRulesButton rules={summary.rules} />}
        </>
      }>
      <Ledger
        filters={filters}
        months={summary?.months ?? []}
        schemeNames={summary?.schemeNames ?? []}
        header={summary ? <PointsOverview summary={summary} /> : fallback}
        onReload={reload}
      />
    </Screen>
  );
}

function AllPartnersRewards(filters: ScreenParams['Rewards']): ReactElement {
  const {t} = useTranslator();
  const schemes = usePages(schemesApi.list, {query: {}});
  return (
    <Screen
      title={t('rewards.ledger')}
      layout="list"
      actions={<ExportButton name="ledger" request={{query: filters}} />}>
      <Ledger
        filters={filters}
        months={listRecentMonths(dayInIndia(new Date()), FILTER_MONTH_COUNT)}
        schemeNames={schemes.data?.map(scheme => scheme.name) ?? []}
      />
    </Screen>
  );
}

/** A partner's own points. Head office gets those of `userId`, or without it every partner's entries. */
export function RewardsScreen(params: ScreenParams['Rewards']): ReactElement {
  const profile = useProfile();
  const userId = can(profile.role, 'earnRewards') ? profile.id : params.userId;
  return userId ? (
    <PartnerRewards {...params} userId={userId} />
  ) : (
    <AllPartnersRewards {...params} />
  );
}
