import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  BlankState,
  ReviewPane,
  Screen,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {useApprovalQueue} from '../hooks/useApprovalQueue';
import {parseQueue, QUEUE_DEFINITIONS} from '../queueDefinitions';

function QueueReview({
  queue,
  id,
  q = '',
}: ScreenParams['ApprovalReview']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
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
          onDecided: nextId ? onDecided : router.goBack,
        })
      ) : (
        <ReviewPane>
          <WhenLoaded source={rows}>
            {() => (
              <BlankState
                icon="checkmark-done-outline"
                tone="green"
                title={t('approvals.none')}
                action={{label: t('common.done'), onPress: router.goBack}}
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
