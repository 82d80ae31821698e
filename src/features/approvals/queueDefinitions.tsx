import {
  APPROVAL_QUEUES,
  type ApprovalQueue,
  type ComplaintQueue,
  type Flag,
  type QueuedComplaint,
  type Redemption,
  type SpareOrder,
} from '@pumpsetu/domain';
import {usePages} from '../../services/api';
import {approvalsApi} from '../../services/api/endpoints/approvals.api';
import {flagsApi} from '../../services/api/endpoints/flags.api';
import {rewardsApi} from '../../services/api/endpoints/rewards.api';
import {sparesApi} from '../../services/api/endpoints/spares.api';
import {FlagCard, FlagReview} from '../flags';
import {RedemptionCard, RedemptionReview} from '../rewards';
import {SpareOrderCard, SpareOrderReview} from '../spares';
import type {QueueDefinition} from './approvals.types';
import {ComplaintReviewPane} from './components/ComplaintReviewPane';
import {QueuedComplaintCard} from './components/QueuedComplaintCard';

function defineComplaintQueue(
  queue: ComplaintQueue,
): QueueDefinition<QueuedComplaint> {
  return {
    searchPlaceholderKey: 'complaints.search',
    useRows: q => usePages(approvalsApi.listComplaints, {query: {queue, q}}),
    getVersion: complaint => complaint.updatedAt,
    renderCard: (complaint, props) => (
      <QueuedComplaintCard complaint={complaint} {...props} />
    ),
    renderReview: ({id}, props) => (
      <ComplaintReviewPane queue={queue} id={id} {...props} />
    ),
  };
}

const spares: QueueDefinition<SpareOrder> = {
  searchPlaceholderKey: 'spares.searchAllStations',
  useRows: q => usePages(sparesApi.list, {query: {waiting: true, q}}),
  getVersion: order => order.status,
  renderCard: (order, props) => <SpareOrderCard order={order} {...props} />,
  renderReview: (order, {onDecided}) => (
    <SpareOrderReview order={order} onDecided={onDecided} />
  ),
};

const redemptions: QueueDefinition<Redemption> = {
  searchPlaceholderKey: 'payouts.searchPartners',
  useRows: q => usePages(rewardsApi.redemptions, {query: {status: 'open', q}}),
  getVersion: redemption => redemption.createdAt,
  renderCard: (redemption, props) => (
    <RedemptionCard redemption={redemption} {...props} />
  ),
  renderReview: (redemption, {onDecided}) => (
    <RedemptionReview redemption={redemption} onDecided={onDecided} />
  ),
};

const flags: QueueDefinition<Flag> = {
  searchPlaceholderKey: 'pumps.search',
  useRows: q => usePages(flagsApi.list, {query: {q}}),
  getVersion: flag => flag.createdAt,
  renderCard: (flag, props) => <FlagCard flag={flag} {...props} />,
  renderReview: (flag, {onDecided}) => (
    <FlagReview flag={flag} onDecided={onDecided} />
  ),
};

export const QUEUE_DEFINITIONS: Record<ApprovalQueue, QueueDefinition> = {
  estimates: defineComplaintQueue('estimates'),
  assign: defineComplaintQueue('assign'),
  invoices: defineComplaintQueue('invoices'),
  spares,
  redemptions,
  flags,
};

/** Parses the `queue` screen param, which in a browser may be any text. */
export function parseQueue(param: string | undefined): ApprovalQueue {
  return APPROVAL_QUEUES.find(queue => queue === param) ?? 'estimates';
}
