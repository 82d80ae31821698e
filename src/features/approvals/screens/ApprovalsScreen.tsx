import {APPROVAL_QUEUES, type ApprovalQueue} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {approvalsApi} from '../../../services/api/endpoints/approvals.api';
import {
  AppText,
  ChipChoice,
  Column,
  HAS_SHORTCUTS,
  Row,
  Screen,
  useRouter,
  useIsWide,
  useShortcuts,
} from '../../../shared';
import {Spacing} from '../../../theme';
import {QueueView} from '../components/QueueView';
import {usePolling} from '../hooks/usePolling';
import {parseQueue} from '../queueDefinitions';

export function ApprovalsScreen(
  params: ScreenParams['Approvals'],
): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const queue = parseQueue(params.queue);
  const {data: counts, reload: reloadCounts} = useRecord(
    approvalsApi.getCounts,
    {},
  );
  usePolling(reloadCounts);
  const nextQueue = APPROVAL_QUEUES.find(
    name => name !== queue && counts?.[name],
  );

  const formatQueue = (name: ApprovalQueue): string =>
    `${t(`approvals.queue.${name}`)} ${counts?.[name] ?? ''}`;

  function openQueue(name: ApprovalQueue): void {
    router.setParams({queue: name, id: undefined});
    // The queue's list is fetched on mount, and the counts must agree with it.
    reloadCounts();
  }

  useShortcuts(
    Object.fromEntries(
      APPROVAL_QUEUES.map((name, index) => [
        `Digit${index + 1}`,
        () => openQueue(name),
      ]),
    ),
  );

  return (
    <Screen
      title={t('nav.Approvals')}
      layout="list"
      // The top bar already names this screen, and the review pane needs the height.
      header={isWide ? <></> : undefined}>
      <Row style={styles.queues}>
        <Column grow>
          <ChipChoice
            label={t('nav.Approvals')}
            value={queue}
            options={APPROVAL_QUEUES.map(value => ({
              value,
              label: formatQueue(value),
            }))}
            onChange={openQueue}
          />
        </Column>
        {isWide && HAS_SHORTCUTS && (
          <AppText size="sm" soft>
            {t('approvals.shortcuts')}
          </AppText>
        )}
      </Row>
      <QueueView
        key={queue}
        queue={queue}
        selectedId={params.id}
        emptyAction={
          nextQueue && {
            label: t('approvals.nextQueue', {queue: formatQueue(nextQueue)}),
            onPress: () => openQueue(nextQueue),
          }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: {paddingHorizontal: Spacing.lg, paddingTop: Spacing.md},
});
