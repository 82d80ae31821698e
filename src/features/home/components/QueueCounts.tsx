import {
  APPROVAL_QUEUES,
  formatCount,
  type ApprovalQueue,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {approvalsApi} from '../../../services/api/endpoints/approvals.api';
import {
  AppText,
  Column,
  SectionTitle,
  SummaryCard,
  useRouter,
  type IconName,
} from '../../../shared';
import {CardGrid} from './CardGrid';

const QUEUE_ICONS: Record<ApprovalQueue, IconName> = {
  estimates: 'calculator-outline',
  assign: 'construct-outline',
  invoices: 'receipt-outline',
  spares: 'cog-outline',
  redemptions: 'ribbon-outline',
  flags: 'flag-outline',
};

/** A link to each approval queue, with its count. Renders nothing while all are empty. */
export function QueueCounts(): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  const counts = useRecord(approvalsApi.getCounts, {}).data;
  if (!counts || APPROVAL_QUEUES.every(queue => counts[queue] === 0)) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionTitle title={t('home.waitingForYou')} />
      <CardGrid columnCount={3}>
        {APPROVAL_QUEUES.map(queue => (
          <SummaryCard
            key={queue}
            icon={QUEUE_ICONS[queue]}
            tone={counts[queue] > 0 ? 'amber' : 'gray'}
            title={t(`approvals.queue.${queue}`)}
            trailing={
              <AppText size="xl" bold soft={counts[queue] === 0}>
                {formatCount(counts[queue])}
              </AppText>
            }
            onPress={() => router.openScreen('Approvals', {queue})}
          />
        ))}
      </CardGrid>
    </Column>
  );
}
