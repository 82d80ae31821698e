import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {complaintsApi} from '../../../services/api/endpoints/complaints.api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {
  BlankState,
  Button,
  Column,
  dotted,
  ErrorCallout,
  Placeholder,
  SectionTitle,
  SummaryCard,
  useRouter,
  type LoadingRows,
} from '../../../shared';
import {ComplaintBadge, formatHeadline} from '../../complaints';
import {PumpBadge} from '../../pumps';
import {CardGrid} from './CardGrid';

const PAGE_SIZE = 4;

interface ResultGroupProps<Item> {
  title: string;
  rows: LoadingRows<Item>;
  renderCard(item: Item): ReactElement;
}

function ResultGroup<Item>({
  title,
  rows,
  renderCard,
}: ResultGroupProps<Item>): ReactElement | null {
  const {t} = useTranslator();
  if (!rows.data?.length) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      <CardGrid columnCount={2}>{rows.data.map(renderCard)}</CardGrid>
      {rows.hasMore && (
        <Button
          kind="plain"
          label={t('home.showMore')}
          onPress={rows.loadMore}
        />
      )}
    </Column>
  );
}

interface SearchResultsProps {
  q: string;
}

/** The complaints, pumps and users that match `q`. */
export function SearchResults({q}: SearchResultsProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const request = {query: {q, size: PAGE_SIZE}};
  const complaints = usePages(complaintsApi.list, request);
  const pumps = usePages(pumpsApi.list, request);
  const users = usePages(usersApi.list, request);

  const groups = [complaints, pumps, users];
  const error = groups.find(rows => rows.error)?.error;
  const isLoading = groups.some(rows => !rows.data || rows.outdated);
  const hasResults = groups.some(rows => rows.data?.length);
  if (!hasResults && !error) {
    return isLoading ? (
      <Placeholder />
    ) : (
      <BlankState
        icon="search-outline"
        title={t('common.noMatch')}
        hint={t('home.noMatchHint')}
      />
    );
  }

  return (
    <>
      <ErrorCallout
        error={error}
        onRetry={() => groups.forEach(rows => rows.reload())}
      />
      <ResultGroup
        title={t('nav.Complaints')}
        rows={complaints}
        renderCard={complaint => (
          <SummaryCard
            key={complaint.id}
            title={formatHeadline(t, complaint)}
            subtitle={dotted(
              complaint.customerName,
              complaint.serial,
              complaint.stationName,
            )}
            trailing={<ComplaintBadge complaint={complaint} />}
            onPress={() => router.openScreen('Complaint', {id: complaint.id})}
          />
        )}
      />
      <ResultGroup
        title={t('home.menu.pumps')}
        rows={pumps}
        renderCard={pump => (
          <SummaryCard
            key={pump.serial}
            title={pump.serial}
            subtitle={dotted(
              pump.model.name,
              pump.holder?.name ?? pump.dealerName,
              pump.holder?.mobile,
            )}
            trailing={<PumpBadge pump={pump} />}
            onPress={() => router.openScreen('Pump', {serial: pump.serial})}
          />
        )}
      />
      <ResultGroup
        title={t('nav.Users')}
        rows={users}
        renderCard={user => (
          <SummaryCard
            key={user.id}
            title={user.name}
            subtitle={dotted(
              t(`common.role.${user.role}`),
              user.branchName,
              user.mobile,
            )}
            onPress={() => router.openScreen('User', {id: user.id})}
          />
        )}
      />
    </>
  );
}
