import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {
  BlankState,
  ReviewPane,
  Screen,
  useGo,
  WhenLoaded,
} from '../../../shared';
import {useApprovalQueue} from '../hooks/useApprovalQueue';
import {parseQueue, QUEUE_DEFINITIONS} from '../queueDefinitions';

function QueueReview({
  queue,
  id,
  q = '',
}: ScreenParams['ApprovalReview']): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const definition = QUEUE_DEFINITIONS[queue];
  const {rows, selected, nextId, onDecided} = useApprovalQueue(
    definition,
    q,
    id,
  );

  return (
    // The key resets the scroll position and the form state for each record.
    <Screen
      key={selected?.id}
      title={t(`approvals.queue.${queue}`)}
      layout="pane">
      {selected ? (
        definition.renderReview(selected, {
          nextId,
          onDecided: nextId ? onDecided : go.back,
        })
      ) : (
        <ReviewPane>
          <WhenLoaded source={rows}>
            {() => (
              <BlankState
                icon="checkmark-done-outline"
                tone="green"
                title={t('approvals.none')}
                action={{label: t('common.done'), onPress: go.back}}
              />
            )}
          </WhenLoaded>
        </ReviewPane>
      )}
    </Screen>
  );
}

/** Reviews the records of `queue` that match `q` one at a time, starting with `id`. */
export function ApprovalReviewScreen(
  params: ScreenParams['ApprovalReview'],
): ReactElement {
  const queue = parseQueue(params.queue);
  return <QueueReview key={queue} {...params} queue={queue} />;
}
