import {coverStatus, dayInIndia, shareLeft, type Cover} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Column, Row} from '../../../shared';
import {Colors, Radius} from '../../../theme';
import {formatCoverPeriod} from '../pumps.utils';
import {CoverStatusBadge} from './CoverStatusBadge';

export function CoverMeter({kind, period}: Cover): ReactElement {
  const i18n = useTranslator();
  const today = dayInIndia(new Date());
  const status = coverStatus(period, today);
  const remainingPercent = shareLeft(period, today) * 100;

  return (
    <Column gap="sm">
      <Row wrap spread gap="xs">
        <CoverStatusBadge kind={kind} period={period} />
        <AppText size="sm" soft>
          {formatCoverPeriod(i18n, period)}
        </AppText>
      </Row>
      {status === 'active' && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, {width: `${remainingPercent}%`}]} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: Radius.round, backgroundColor: Colors.line},
  fill: {height: 6, borderRadius: Radius.round, backgroundColor: Colors.done},
});
