import {dayInIndia, type WorkItem} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  CallButton,
  Column,
  dotted,
  Panel,
  Row,
  Summary,
  Tappable,
  useRouter,
  useIsWide,
} from '../../../shared';
import {Spacing} from '../../../theme';
import {formatAge, formatHeadline} from '../complaints.utils';
import {ComplaintBadge} from './ComplaintBadge';
import {NextStepButton} from './NextStepButton';
import {OverdueBadge} from './OverdueBadge';

interface WorkItemCardProps {
  item: WorkItem;
}

export function WorkItemCard({item}: WorkItemCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const customerName = item.customerName ?? item.contact;
  const nextStep = (
    <NextStepButton key={item.id} kind="outline" complaint={item} />
  );

  return (
    <Panel>
      <Row gap="md" style={!isWide && styles.alignTop}>
        <Tappable
          onPress={() => router.openScreen('Complaint', {id: item.id})}
          style={styles.summary}>
          <Column>
            <Summary
              title={formatHeadline(t, item)}
              subtitle={item.modelName}
            />
            <AppText size="sm">{dotted(customerName, item.address)}</AppText>
          </Column>
          <Row wrap gap="xs">
            <ComplaintBadge complaint={item} />
            <OverdueBadge complaint={item} />
            <AppText size="xs" soft>
              {dotted(
                t('complaints.raisedAgo', {age: formatAge(t, item.createdAt)}),
                item.dueAt &&
                  t('complaints.due', {date: dayText(dayInIndia(item.dueAt))}),
              )}
            </AppText>
          </Row>
        </Tappable>
        {isWide && nextStep}
        <CallButton name={customerName} number={item.contact} />
      </Row>
      {!isWide && nextStep}
    </Panel>
  );
}

const styles = StyleSheet.create({
  alignTop: {alignItems: 'flex-start'},
  summary: {flex: 1, gap: Spacing.sm},
});
