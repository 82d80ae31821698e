import {
  dayInIndia,
  findMainCover,
  type ComplaintRow,
  type Pump,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  Button,
  Column,
  Icon,
  Panel,
  Row,
  Summary,
  Tappable,
  useRouter,
  useIsWide,
} from '../../../shared';
import {Colors, Size, Spacing} from '../../../theme';
import {useRepairStatus} from '../hooks/useRepairStatus';
import {CoverStatusBadge} from './CoverStatusBadge';
import {CoverSummary} from './CoverSummary';
import {RepairStatusLink} from './RepairStatusLink';

interface OwnPumpCardProps {
  pump: Pump;
  openComplaint: ComplaintRow | undefined;
  /** Reduces the cover to a badge on a phone, so that several cards fit on Home. */
  isCompact?: boolean;
}

/** A customer's pump with its complaint button or, during a repair, the repair's status. */
export function OwnPumpCard({
  pump,
  openComplaint,
  isCompact,
}: OwnPumpCardProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const {serial} = pump;
  const repairStatus = useRepairStatus(serial, openComplaint);
  const repairLink = repairStatus && <RepairStatusLink {...repairStatus} />;
  const openPump = (): void => router.openScreen('Pump', {serial});
  const complaintButton = {
    label: t('pumps.action.complaint'),
    onPress: (): void => router.openScreen('ComplaintForm', {serial}),
  };
  const summary = (
    <Summary
      icon="water-outline"
      tone="blue"
      title={pump.model.name}
      subtitle={serial}
      trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
    />
  );

  if (isCompact && !isWide) {
    const cover = findMainCover(pump, dayInIndia(new Date()));
    return (
      <Panel>
        <Tappable onPress={openPump} style={styles.summary}>
          {summary}
        </Tappable>
        {repairLink ?? (
          <Row wrap>
            <Row style={styles.cover}>
              {cover && <CoverStatusBadge {...cover} />}
            </Row>
            <Button kind="outline" {...complaintButton} />
          </Row>
        )}
      </Panel>
    );
  }
  return (
    <Panel style={isWide && styles.row}>
      <Tappable
        onPress={openPump}
        style={isWide ? [styles.row, styles.fill] : styles.column}>
        <Column grow={isWide}>{summary}</Column>
        <Column grow={isWide}>
          <CoverSummary pump={pump} />
        </Column>
      </Tappable>
      <Column style={isWide && styles.action}>
        {repairLink ?? <Button icon="construct-outline" {...complaintButton} />}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {minHeight: Size.touch, justifyContent: 'center'},
  // On a narrow phone the badge's text wraps before the row does.
  cover: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
  column: {gap: Spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xxxl},
  fill: {flex: 1},
  action: {width: '28%'},
});
