import type {Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useWording} from '../../../i18n';
import {
  Button,
  Column,
  Icon,
  Panel,
  Summary,
  Tappable,
  useGo,
  useIsWide,
} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {CoverSummary} from './CoverSummary';

interface OwnPumpCardProps {
  pump: Pump;
}

export function OwnPumpCard({pump}: OwnPumpCardProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const isWide = useIsWide();
  const {serial} = pump;
  return (
    <Panel style={isWide && styles.row}>
      <Tappable
        onPress={() => go.to('Pump', {serial})}
        style={isWide ? [styles.row, styles.fill] : styles.column}>
        <Column grow={isWide}>
          <Summary
            icon="water-outline"
            tone="blue"
            title={pump.model.name}
            subtitle={serial}
            trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
          />
        </Column>
        <Column grow={isWide}>
          <CoverSummary pump={pump} />
        </Column>
      </Tappable>
      <Button
        icon="construct-outline"
        label={t('pumps.action.complaint')}
        onPress={() => go.to('ComplaintForm', {serial})}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: {gap: Spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xxxl},
  fill: {flex: 1},
});
