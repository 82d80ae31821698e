import type {Pump} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useWording} from '../../../i18n';
import {AppText, Column, Row, SummaryCard} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {PumpBadge} from './PumpBadge';

const NAMEPLATE = ['hp', 'stage', 'phase'] as const;

interface PumpCardProps {
  pump: Pump;
  children?: ReactNode;
}

/** What to hold against the pump's nameplate: model, serial, HP, stage and phase. */
export function PumpCard({pump, children}: PumpCardProps): ReactElement {
  const {t} = useWording();
  return (
    <SummaryCard
      icon="water-outline"
      tone="blue"
      title={pump.model.name}
      subtitle={pump.serial}
      trailing={<PumpBadge pump={pump} />}>
      <Row style={styles.nameplate}>
        {NAMEPLATE.map(figure => (
          <Column grow key={figure}>
            <AppText size="sm" soft align="center">
              {t(`common.${figure}`)}
            </AppText>
            <AppText bold align="center">
              {pump.model[figure]}
            </AppText>
          </Column>
        ))}
      </Row>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  nameplate: {
    paddingTop: Spacing.sm,
    borderTopWidth: 1,
    borderColor: Colors.line,
  },
});
