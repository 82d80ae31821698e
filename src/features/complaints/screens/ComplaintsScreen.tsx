import {
  can,
  COMPLAINT_FILTERS,
  COMPLAINT_SUBSETS,
  dayInIndia,
  type ComplaintRow,
} from '@pumpsetu/domain';
import {useEffect, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Button,
  Column,
  dotted,
  RecordList,
  Row,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {ExportButton} from '../../exports';
import {PendingCards, usePendingItems} from '../../sync';
import {FAULT_ICONS, formatHeadline} from '../complaints.utils';
import {ComplaintBadge} from '../components/ComplaintBadge';
import {ComplaintFilters} from '../components/ComplaintFilters';
import {OverdueBadge} from '../components/OverdueBadge';

const QUEUED_KINDS = ['complaint'] as const;

export function ComplaintsScreen(
  params: ScreenParams['Complaints'],
): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  const search = useSearch();
  const {ssId, modelId, mfgMonth, partId, from, to, branchId} = params;
  const subset = COMPLAINT_SUBSETS.find(value => value === params.subset);
  const reportFilters = {
    subset,
    ssId,
    modelId,
    mfgMonth,
    partId,
    from,
    to,
    branchId,
  };
  const status = COMPLAINT_FILTERS.find(value => value === params.status);
  const overdue = params.overdue ? true : undefined;
  const query = {...reportFilters, status, overdue, q: search.q};
  const complaints = usePages(complaintsApi.list, {query});
  const hasPendingItems = usePendingItems(QUEUED_KINDS).length > 0;

  // This tab stays mounted, and an earlier search would hide records of a report's link.
  const {setText: setSearchText} = search;
  useEffect(
    () => setSearchText(''),
    [
      setSearchText,
      subset,
      ssId,
      modelId,
      mfgMonth,
      partId,
      from,
      to,
      branchId,
    ],
  );

  const raiseAction = can(role, 'raiseComplaint')
    ? {
        label: t('complaints.raise'),
        onPress: (): void => router.openScreen('ComplaintForm'),
      }
    : undefined;
  const formatDate = (complaint: ComplaintRow): string =>
    dayText(dayInIndia(complaint.createdAt));

  return (
    <Screen
      title={t('nav.Complaints')}
      layout="list"
      actions={
        <>
          <ExportButton name="complaints" request={{query}} />
          {raiseAction && <Button kind="plain" icon="add" {...raiseAction} />}
        </>
      }>
      <RecordList
        rows={complaints}
        keyOf={complaint => complaint.id}
        onOpen={({id}) => router.openScreen('Complaint', {id})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('complaints.search')} />
            <ComplaintFilters
              status={status}
              isOverdueOnly={Boolean(overdue)}
              reportFilters={reportFilters}
            />
          </>
        }
        header={<PendingCards kinds={QUEUED_KINDS} />}
        card={(complaint, open) => (
          <SummaryCard
            icon={FAULT_ICONS[complaint.category]}
            tone="red"
            title={formatHeadline(t, complaint)}
            subtitle={dotted(
              role === 'customer'
                ? complaint.modelName
                : complaint.customerName,
              complaint.serial,
            )}
            onPress={open}>
            <Row wrap spread>
              <Row wrap gap="xs">
                <ComplaintBadge complaint={complaint} />
                <OverdueBadge complaint={complaint} />
              </Row>
              <AppText size="sm" soft>
                {formatDate(complaint)}
              </AppText>
            </Row>
          </SummaryCard>
        )}
        columns={[
          {
            title: t('complaints.complaint'),
            cell: row => (
              <TwoLineCell bold text={row.number} detail={formatDate(row)} />
            ),
          },
          {
            title: t('complaints.fault'),
            cell: row => t(`complaints.category.${row.category}`),
            flex: 1.5,
          },
          {
            title: t('complaints.pump'),
            cell: row => (
              <TwoLineCell text={row.modelName} detail={row.serial} />
            ),
            flex: 2,
          },
          {
            title: t('common.role.customer'),
            cell: row => (
              <TwoLineCell text={row.customerName} detail={row.contact} />
            ),
            flex: 1.6,
          },
          {
            title: t('complaints.station'),
            cell: row => row.stationName,
            flex: 1.6,
          },
          {
            title: t('common.status'),
            cell: row => (
              <Column gap="xs">
                <ComplaintBadge complaint={row} />
                <OverdueBadge complaint={row} />
              </Column>
            ),
            flex: 1.4,
          },
        ]}
        filtered={Object.values(query).some(Boolean)}
        empty={
          hasPendingItems
            ? null
            : {
                icon: 'construct-outline',
                title: t('complaints.none'),
                hint: t(
                  raiseAction ? 'complaints.noneHint' : 'complaints.noWorkHint',
                ),
                action: raiseAction,
              }
        }
      />
    </Screen>
  );
}

interface TwoLineCellProps {
  text: string | null;
  detail: string;
  bold?: boolean;
}

function TwoLineCell({text, detail, bold}: TwoLineCellProps): ReactElement {
  return (
    <>
      <AppText bold={bold}>{text}</AppText>
      <AppText size="sm" soft>
        {detail}
      </AppText>
    </>
  );
}
