import {dayInIndia, type RewardEntry} from '@pumpsetu/domain';
import {compact, union} from 'lodash-es';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {
  ChipMenu,
  ChipStrip,
  dotted,
  RecordList,
  ReportFilterChip,
  SummaryCard,
  useRouter,
} from '../../../shared';
import {PendingCards, usePendingItems} from '../../sync';
import {formatEntryTitle, REASON_ICONS} from '../rewards.utils';
import {SignedPoints} from './SignedPoints';

const EARNING_KINDS = ['sale', 'warranty'] as const;

interface LedgerProps {
  filters: ScreenParams['Rewards'];
  /** Options of the month filter, as YYYY-MM. */
  months: string[];
  /** Options of the scheme filter. */
  schemeNames: string[];
  header?: ReactNode;
  /** Refetches the data of `header` together with the entries. */
  onReload?(): Promise<unknown>;
}

export function Ledger({
  filters,
  months,
  schemeNames,
  header,
  onReload,
}: LedgerProps): ReactElement {
  const {t, dayText, monthText} = useTranslator();
  const router = useRouter();
  const entries = usePages(rewardsApi.ledger, {query: filters});
  const pendingItems = usePendingItems(EARNING_KINDS);
  const {userId, month, scheme, subset, from, to, branchId} = filters;

  function formatDetails(entry: RewardEntry): string {
    return dotted(!userId && entry.userName, entry.serial, entry.note);
  }

  function formatDate(entry: RewardEntry): string {
    return dayText(dayInIndia(entry.createdAt));
  }

  return (
    <RecordList
      rows={{
        ...entries,
        reload: () => Promise.all([entries.reload(), onReload?.()]),
      }}
      keyOf={entry => entry.id}
      header={
        <>
          {header}
          <ChipStrip>
            <ReportFilterChip params={{subset, from, to, branchId}} />
            <ChipMenu
              label={t('common.month')}
              value={month}
              options={[
                {value: undefined, label: t('rewards.allMonths')},
                ...union(months, compact([month])).map(value => ({
                  value,
                  label: monthText(value),
                })),
              ]}
              onChange={value => router.setParams({month: value})}
            />
            <ChipMenu
              label={t('rewards.reason.scheme')}
              value={scheme}
              options={[
                {value: undefined, label: t('rewards.allSchemes')},
                ...union(schemeNames, compact([scheme])).map(value => ({
                  value,
                  label: value,
                })),
              ]}
              onChange={value => router.setParams({scheme: value})}
            />
          </ChipStrip>
          <PendingCards kinds={EARNING_KINDS} />
        </>
      }
      card={entry => (
        <SummaryCard
          {...REASON_ICONS[entry.reason]}
          title={formatEntryTitle(t, entry)}
          subtitle={dotted(formatDetails(entry), formatDate(entry))}
          trailing={<SignedPoints points={entry.points} />}
        />
      )}
      columns={[
        {title: t('common.date'), cell: formatDate},
        {
          title: t('common.reason'),
          cell: entry => formatEntryTitle(t, entry),
          bold: true,
          flex: 2,
        },
        {title: t('rewards.details'), cell: formatDetails, flex: 4},
        {
          title: t('rewards.points'),
          cell: entry => <SignedPoints points={entry.points} />,
          align: 'right',
        },
      ]}
      filtered={[month, scheme, subset, from, to, branchId].some(Boolean)}
      empty={
        pendingItems.length > 0
          ? null
          : {
              icon: 'ribbon-outline',
              title: t('rewards.noEntries'),
              hint: t('rewards.noEntriesHint'),
            }
      }
    />
  );
}
