import {COMPLAINT_QUEUES, type ApprovalQueue} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useWording} from '../../../i18n';
import {
  ApprovalQueueContext,
  RecordList,
  SearchBox,
  useGo,
  useIsWide,
  useSearch,
  type ButtonProps,
} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';
import {useApprovalQueue} from '../hooks/useApprovalQueue';
import {QUEUE_DEFINITIONS} from '../queueDefinitions';

interface QueueViewProps {
  queue: ApprovalQueue;
  selectedId: string | undefined;
  /** Offered when the queue is empty. */
  emptyAction: ButtonProps | undefined;
}

/** One queue's list. A desktop shows the selected record beside it; a phone opens it as a screen. */
export function QueueView({
  queue,
  selectedId,
  emptyAction,
}: QueueViewProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const isWide = useIsWide();
  const search = useSearch();
  const definition = QUEUE_DEFINITIONS[queue];
  const {rows, selected, ...reviewProps} = useApprovalQueue(
    definition,
    search.q,
    selectedId,
  );
  const showsDetail = isWide && selected;
  const isComplaintQueue = COMPLAINT_QUEUES.some(name => name === queue);

  function openItem(id: string): void {
    if (isWide) {
      go.setParams({id});
    } else {
      go.to('ApprovalReview', {queue, id, q: search.q || undefined});
    }
  }

  return (
    <View style={styles.container}>
      <View style={showsDetail ? styles.listBesideDetail : styles.list}>
        <RecordList
          rows={rows}
          keyOf={item => item.id}
          controls={
            <SearchBox
              search={search}
              placeholder={t(
                isComplaintQueue ? 'complaints.search' : 'common.search',
              )}
            />
          }
          card={item =>
            definition.renderCard(item, {
              selected: isWide && item.id === selected?.id,
              onPress: () => openItem(item.id),
            })
          }
          filtered={search.q !== ''}
          empty={{
            icon: 'checkmark-done-outline',
            tone: 'green',
            title: t('approvals.none'),
            hint: t('approvals.noneHint'),
            action: emptyAction,
          }}
        />
      </View>
      {showsDetail && (
        <View style={styles.detail}>
          <ScrollView
            key={selected.id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.detailContent}>
            <ApprovalQueueContext value>
              {definition.renderReview(selected, reviewProps)}
            </ApprovalQueueContext>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  list: {flex: 1},
  listBesideDetail: {width: '33%'},
  detail: {
    flex: 1,
    marginTop: Spacing.md,
    marginRight: Spacing.lg,
    marginBottom: Spacing.md,
    overflow: 'hidden',
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.line,
    borderRadius: Radius.card,
  },
  detailContent: {padding: Spacing.xl, paddingVertical: Spacing.lg},
});
