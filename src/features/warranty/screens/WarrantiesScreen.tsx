import {can, WARRANTY_STATUSES} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {warrantyApi} from '../../../services/api/endpoints/warranty.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Button,
  ChipChoice,
  ChipStrip,
  dotted,
  openDestination,
  RecordList,
  ReportFilterChip,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {PendingCards, usePendingItems} from '../../sync';
import {WarrantyBadge} from '../components/WarrantyBadge';

export function WarrantiesScreen({
  from,
  to,
  branchId,
  ...params
}: ScreenParams['Warranties']): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  const search = useSearch();
  const status = WARRANTY_STATUSES.find(value => value === params.status);
  const query = {q: search.q, status, from, to, branchId};
  const warranties = usePages(warrantyApi.list, {query});
  const hasPendingWarranties = usePendingItems(['warranty']).length > 0;
  const addButton = can(role, 'registerWarranty')
    ? {
        label: t('pumps.action.warranty'),
        onPress: () => openDestination(router, 'NewWarranty'),
      }
    : undefined;

  return (
    <Screen
      title={t('nav.Warranties')}
      layout="list"
      actions={
        <>
          <ExportButton name="warranties" request={{query}} />
          {addButton && (
            <Button
              kind="plain"
              icon="add"
              label={t('common.add')}
              onPress={addButton.onPress}
            />
          )}
        </>
      }>
      <RecordList
        rows={warranties}
        keyOf={warranty => warranty.id}
        onOpen={({serial}) => router.openScreen('Pump', {serial})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('pumps.search')} />
            <ChipStrip>
              <ReportFilterChip params={{from, to, branchId}} />
              <ChipChoice
                label={t('common.status')}
                value={status}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...WARRANTY_STATUSES.map(value => ({
                    value,
                    label: t(`warranty.status.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({status: value})}
              />
            </ChipStrip>
          </>
        }
        header={<PendingCards kinds={['warranty']} />}
        card={(warranty, onPress) => (
          <SummaryCard
            title={warranty.customerName}
            subtitle={warranty.serial}
            trailing={<WarrantyBadge status={warranty.status} />}
            onPress={onPress}>
            <AppText size="sm" soft>
              {dotted(
                warranty.modelName,
                t('pumps.coverPeriod', {
                  from: dayText(warranty.startDate),
                  to: dayText(warranty.endDate),
                }),
              )}
            </AppText>
          </SummaryCard>
        )}
        columns={[
          {
            title: t('common.serial'),
            cell: warranty => warranty.serial,
            bold: true,
          },
          {
            title: t('common.model'),
            cell: warranty => warranty.modelName,
            flex: 1.6,
          },
          {
            title: t('common.role.customer'),
            cell: warranty =>
              dotted(warranty.customerName, warranty.customerMobile),
            flex: 2,
          },
          {
            title: t('warranty.startDate'),
            cell: warranty => dayText(warranty.startDate),
          },
          {
            title: t('warranty.endDate'),
            cell: warranty => dayText(warranty.endDate),
          },
          {
            title: t('common.status'),
            cell: warranty => <WarrantyBadge status={warranty.status} />,
          },
        ]}
        filtered={Object.values(query).some(Boolean)}
        empty={
          hasPendingWarranties
            ? null
            : {
                icon: 'shield-checkmark-outline',
                title: t('warranty.none'),
                hint: t('warranty.noneHint'),
                action: addButton,
              }
        }
      />
    </Screen>
  );
}
