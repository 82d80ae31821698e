import {EARNING_ROLES, formatCount} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {
  AppText,
  Button,
  ChipChoice,
  ChipStrip,
  dotted,
  RecordList,
  ReportFilterChip,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';

export function PartnerPointsScreen({
  role,
  branchId,
}: ScreenParams['PartnerPoints']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const partners = usePages(rewardsApi.balances, {
    query: {q: search.q, role, branchId},
  });

  return (
    <Screen
      title={t('nav.PartnerPoints')}
      layout="list"
      actions={
        <>
          <Button
            kind="plain"
            label={t('rewards.ledger')}
            onPress={() => router.openScreen('Rewards', {branchId})}
          />
          <Button
            kind="plain"
            label={t('rewards.requests')}
            onPress={() => router.openScreen('Redemptions')}
          />
        </>
      }>
      <RecordList
        rows={partners}
        keyOf={partner => partner.userId}
        onOpen={({userId}) => router.openScreen('Rewards', {userId})}
        controls={
          <>
            <SearchBox
              search={search}
              placeholder={t('rewards.searchPartners')}
            />
            <ChipStrip>
              <ReportFilterChip params={{branchId}} />
              <ChipChoice
                label={t('rewards.role')}
                value={role}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...EARNING_ROLES.map(value => ({
                    value,
                    label: t(`common.role.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({role: value})}
              />
            </ChipStrip>
          </>
        }
        card={(partner, open) => (
          <SummaryCard
            icon="ribbon-outline"
            tone="amber"
            title={partner.name}
            subtitle={dotted(
              t(`common.role.${partner.role}`),
              partner.branchName,
            )}
            trailing={<AppText bold>{formatCount(partner.balance)}</AppText>}
            onPress={open}
          />
        )}
        columns={[
          {
            title: t('common.name'),
            cell: partner => partner.name,
            bold: true,
            flex: 2,
          },
          {
            title: t('rewards.role'),
            cell: partner => t(`common.role.${partner.role}`),
          },
          {title: t('common.branch'), cell: partner => partner.branchName},
          {title: t('common.mobile'), cell: partner => partner.mobile},
          {
            title: t('rewards.balance'),
            cell: partner => formatCount(partner.balance),
            align: 'right',
            bold: true,
          },
        ]}
        filtered={[search.q, role, branchId].some(Boolean)}
        empty={{
          icon: 'people-outline',
          title: t('rewards.noPartners'),
          hint: t('rewards.noPartnersHint'),
          action: {
            label: t('nav.Users'),
            onPress: () => router.openScreen('Users'),
          },
        }}
      />
    </Screen>
  );
}
