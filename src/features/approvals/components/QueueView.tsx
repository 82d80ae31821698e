import type {ApprovalQueue} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  ApprovalQueueContext,
  RecordList,
  SearchBox,
  useRouter,
  useIsWide,
  useSearch,
  useShortcuts,
  type ButtonProps,
} from '../../../shared';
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
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const search = useSearch();
  const definition = QUEUE_DEFINITIONS[queue];
  const {rows, selected, selectedIndex, ...reviewProps} = useApprovalQueue(
    definition,
    search.q,
    selectedId,
  );
  const showsDetail = isWide && selected;

  function openItem(id: string): void {
    if (isWide) {
      router.setParams({id});
    } else {
      router.openScreen('ApprovalReview', {
        queue,
        id,
        q: search.q || undefined,
      });
    }
  }

  function moveSelection(offset: number): void {
    const item = rows.data?.[selectedIndex + offset];
    if (item) {
      router.setParams({id: item.id});
    }
  }
  useShortcuts({KeyN: () => moveSelection(1), KeyP: () => moveSelection(-1)});

  return (
    <View style={styles.container}>
      <View style={showsDetail ? styles.listBesideDetail : styles.list}>
        <RecordList
          rows={rows}
          keyOf={item => item.id}
          selectedIndex={showsDetail ? selectedIndex : undefined}
          controls={
            <SearchBox
              search={search}
              placeholder={t(definition.searchPlaceholderKey)}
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
        <ApprovalQueueContext key={selected.id} value>
          {definition.renderReview(selected, reviewProps)}
        </ApprovalQueueContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  list: {flex: 1},
  listBesideDetail: {width: '33%'},
});
