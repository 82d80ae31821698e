import type {Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';
import {
  AppText,
  Button,
  Column,
  ErrorCallout,
  Panel,
  Placeholder,
  SectionTitle,
} from '../../../shared';
import {HistoryRow} from './HistoryRow';

interface PumpHistoryProps {
  pump: Pump;
}

export function PumpHistory({
  pump: {serial, holder, holderShown},
}: PumpHistoryProps): ReactElement {
  const {t} = useTranslator();
  const history = usePages(pumpsApi.history, {params: {serial}, query: {}});
  const entries = history.data;
  const isPrivate = holder !== null && !holderShown;

  return (
    <Panel>
      <SectionTitle title={t('pumps.history')} />
      {!entries && !history.error && <Placeholder rows={2} />}
      {!entries && (
        <ErrorCallout error={history.error} onRetry={history.reload} />
      )}
      {entries?.length === 0 && (
        <AppText soft>
          {t(isPrivate ? 'pumps.privateHistory' : 'pumps.noHistory')}
        </AppText>
      )}
      {entries && entries.length > 0 && (
        <Column role="list">
          {entries.map((entry, index) => (
            <HistoryRow
              key={entry.id}
              entry={entry}
              isLast={index === entries.length - 1}
            />
          ))}
        </Column>
      )}
      {history.hasMore && (
        <Button
          kind="plain"
          label={t('pumps.moreHistory')}
          onPress={history.loadMore}
        />
      )}
    </Panel>
  );
}
