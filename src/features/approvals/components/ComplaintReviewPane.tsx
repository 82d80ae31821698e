import type {ComplaintQueue, ComplaintReview} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useRecord} from '../../../services/api';
import {approvalsApi} from '../../../services/api/endpoints/approvals.api';
import {Column, Placeholder, WhenLoaded} from '../../../shared';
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

  function renderDecision(review: ComplaintReview): ReactElement {
    const {jobCard, invoice} = review;
    if (queue === 'assign') {
      return <AssignmentDecision review={review} onDecided={onDecided} />;
    }
    if (queue === 'estimates' && jobCard) {
      return (
        <EstimateDecision
          key={jobCard.revision}
          review={review}
          jobCard={jobCard}
          onDecided={onDecided}
        />
      );
    }
    if (queue === 'invoices' && invoice) {
      return (
        <InvoiceDecision
          key={invoice.revision}
          invoice={invoice}
          onDecided={onDecided}
        />
      );
    }
    // The cached review is from an earlier queue, and is being refetched.
    return <Placeholder />;
  }

  return (
    <Column gap="md">
      <WhenLoaded source={source}>
        {review => (
          <>
            <ReviewHeader
              review={review}
              showsWarnings={queue !== 'invoices'}
            />
            {renderDecision(review)}
          </>
        )}
      </WhenLoaded>
    </Column>
  );
}
