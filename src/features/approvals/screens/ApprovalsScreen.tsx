import {APPROVAL_QUEUES, type ApprovalQueue} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useWording} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {approvalsApi} from '../../../services/api/endpoints/approvals.api';
import {
  AppText,
  ChipChoice,
  ChipStrip,
  Column,
  HAS_SHORTCUTS,
  Row,
  Screen,
  useGo,
  useIsWide,
} from '../../../shared';
import {Spacing} from '../../../theme';
import {QueueView} from '../components/QueueView';
import {parseQueue} from '../queueDefinitions';

export function ApprovalsScreen(
  params: ScreenParams['Approvals'],
): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const isWide = useIsWide();
  const queue = parseQueue(params.queue);
  const counts = useRecord(approvalsApi.getCounts, {}).data;
  const nextQueue = APPROVAL_QUEUES.find(
    name => name !== queue && counts?.[name],
  );

  const formatQueue = (name: ApprovalQueue): string =>
    `${t(`approvals.queue.${name}`)} ${counts?.[name] ?? ''}`;
  const openQueue = (name: ApprovalQueue): void =>
    go.setParams({queue: name, id: undefined});

  return (
    <Screen
      title={t('nav.Approvals')}
      layout="list"
      // The top bar already names this screen, and the review pane needs the height.
      header={isWide ? <></> : undefined}>
      <Row style={styles.queues}>
        <Column grow>
          <ChipStrip>
            <ChipChoice
              label={t('nav.Approvals')}
              value={queue}
              options={APPROVAL_QUEUES.map(value => ({
                value,
                label: formatQueue(value),
              }))}
              onChange={openQueue}
            />
          </ChipStrip>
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
