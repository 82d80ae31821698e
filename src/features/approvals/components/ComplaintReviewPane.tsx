import type {ComplaintQueue} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useRecord} from '../../../services/api';
import {approvalsApi} from '../../../services/api/endpoints/approvals.api';
import {NotLoaded, ReviewPane, StaleNotice} from '../../../shared';
import type {QueueReviewProps} from '../approvals.types';
import {useSuggestedStations} from '../hooks/useSuggestedStations';
import {AssignmentDecision} from './AssignmentDecision';
import {EstimateDecision} from './EstimateDecision';
import {InvoiceDecision} from './InvoiceDecision';
import {ReviewHeader} from './ReviewHeader';

interface ComplaintReviewPaneProps extends QueueReviewProps {
  queue: ComplaintQueue;
  id: string;
}

export function ComplaintReviewPane({
  queue,
  id,
  nextId,
  onDecided,
}: ComplaintReviewPaneProps): ReactElement {
  const source = useRecord(approvalsApi.getReview, {params: {id}});
  // These two prefetch the next record, so that it renders from the cache.
  useRecord(approvalsApi.getReview, nextId ? {params: {id: nextId}} : null);
  useSuggestedStations(queue === 'assign' ? nextId : undefined);

  const review = source.data;
  const fallback = (
    <ReviewPane>
      <NotLoaded source={source} />
    </ReviewPane>
  );
  if (!review) {
    return fallback;
  }

  const {jobCard, invoice} = review;
  const header = (
    <>
      <StaleNotice source={source} />
      <ReviewHeader review={review} showsWarnings={queue !== 'invoices'} />
    </>
  );
  const props = {review, header, onDecided};
  if (queue === 'assign') {
    return <AssignmentDecision {...props} />;
  }
  if (queue === 'estimates' && jobCard) {
    return (
      <EstimateDecision key={jobCard.revision} {...props} jobCard={jobCard} />
    );
  }
  if (queue === 'invoices' && invoice) {
    return (
      <InvoiceDecision key={invoice.revision} {...props} invoice={invoice} />
    );
  }
  // The cached review is from an earlier queue, and is being refetched.
  return fallback;
}
