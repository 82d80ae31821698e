import {
  AMC_STATUSES,
  can,
  formatRupees,
  type AmcContract,
} from '@pumpsetu/domain';
import {compact} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {amcApi} from '../../../services/api/endpoints/amc.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Button,
  ChipChoice,
  ChipStrip,
  RecordList,
  ReportFilterChip,
  Row,
  Screen,
  SearchBox,
  useRouter,
  useIsWide,
  useSearch,
  type TableColumn,
} from '../../../shared';
import {PayoutBadge} from '../../payouts';
import {ContractBadge} from '../components/ContractBadge';
import {ContractCard} from '../components/ContractCard';

function useContractColumns(showsSeller: boolean): TableColumn<AmcContract>[] {
  const {t, dayText} = useTranslator();
  return compact<TableColumn<AmcContract>>([
    {
      title: t('common.customerName'),
      cell: contract => contract.customerName,
      bold: true,
    },
    {title: t('common.serial'), cell: contract => contract.serial},
    {title: t('amc.step.plan'), cell: contract => contract.planName},
    showsSeller && {
      title: t('amc.soldBy'),
      cell: contract => contract.sellerName,
    },
    {title: t('amc.endDate'), cell: contract => dayText(contract.endDate)},
    {
      title: t('common.status'),
      cell: contract => <ContractBadge status={contract.status} />,
    },
    {
      title: t('amc.payout'),
      cell: ({payout}) =>
        payout && (
          <Row wrap>
            <AppText bold>{formatRupees(payout.amount)}</AppText>
            <PayoutBadge payout={payout} />
          </Row>
        ),
    },
  ]);
}

export function AmcContractsScreen({
  status: statusParam,
  ...reportFilters
}: ScreenParams['AmcContracts']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const canSell = can(useProfile().role, 'sellAmc');
  const columns = useContractColumns(!canSell);
  const search = useSearch();
  const status = AMC_STATUSES.find(value => value === statusParam);
  const query = {...reportFilters, status, q: search.q};
  const contracts = usePages(amcApi.list, {query});
  const createButton = canSell && (
    <Button
      icon="add"
      label={t('amc.create')}
      onPress={() => router.openScreen('ScanFor', {purpose: 'amc'})}
    />
  );

  return (
    <Screen
      title={t('nav.AmcContracts')}
      layout="list"
      actions={
        <>
          <Button
            kind="plain"
            label={t(canSell ? 'amc.leads' : 'amc.plans')}
            onPress={() => router.openScreen(canSell ? 'AmcLeads' : 'AmcPlans')}
          />
          <Button
            kind="plain"
            label={t('nav.Payouts')}
            onPress={() => router.openScreen('Payouts')}
          />
          {isWide && createButton}
        </>
      }
      footer={!isWide && createButton}>
      <RecordList
        rows={contracts}
        keyOf={contract => contract.id}
        onOpen={({id}) => router.openScreen('AmcContract', {id})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('amc.search')} />
            <ChipStrip>
              <ReportFilterChip params={reportFilters} />
              <ChipChoice
                label={t('common.status')}
                value={status}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...AMC_STATUSES.map(value => ({
                    value,
                    label: t(`amc.status.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({status: value})}
              />
            </ChipStrip>
          </>
        }
        card={(contract, open) => (
          <ContractCard contract={contract} onPress={open} />
        )}
        columns={columns}
        filtered={Object.values(query).some(Boolean)}
        empty={{
          icon: 'calendar-outline',
          title: t('amc.noContracts'),
          hint: t(
            canSell ? 'amc.noContractsHint' : 'amc.noContractsOfficeHint',
          ),
        }}
      />
    </Screen>
  );
}
