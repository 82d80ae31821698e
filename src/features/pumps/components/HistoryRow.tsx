import type {PumpHistoryEntry} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, TintedIcon, type IconName} from '../../../shared';
import {Colors, Spacing, type Tone} from '../../../theme';
import {ComplaintEntry} from './ComplaintEntry';
import {EventEntry} from './EventEntry';

const ICONS: Record<PumpHistoryEntry['kind'], {name: IconName; tone: Tone}> = {
  dispatched: {name: 'paper-plane-outline', tone: 'gray'},
  received: {name: 'cube-outline', tone: 'blue'},
  moved: {name: 'swap-horizontal', tone: 'gray'},
  sold: {name: 'cart-outline', tone: 'violet'},
  sale_edited: {name: 'create-outline', tone: 'amber'},
  sale_added: {name: 'cart-outline', tone: 'amber'},
  sale_reversed: {name: 'arrow-undo-outline', tone: 'amber'},
  registered: {name: 'shield-checkmark-outline', tone: 'green'},
  warranty_changed: {name: 'create-outline', tone: 'amber'},
  warranty_voided: {name: 'close-circle-outline', tone: 'amber'},
  warranty_transferred: {name: 'people-outline', tone: 'amber'},
  replaced_by: {name: 'swap-horizontal', tone: 'amber'},
  replacement_for: {name: 'swap-horizontal', tone: 'green'},
  amc_started: {name: 'calendar-outline', tone: 'green'},
  amc_cancelled: {name: 'close-circle-outline', tone: 'amber'},
  complaint: {name: 'construct-outline', tone: 'red'},
};

interface HistoryRowProps {
  entry: PumpHistoryEntry;
  isLast: boolean;
}

export function HistoryRow({entry, isLast}: HistoryRowProps): ReactElement {
  const {kind, complaint} = entry;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.marker}>
        <TintedIcon {...ICONS[kind]} size={32} round />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column grow style={!isLast && styles.spaced}>
        {complaint && (
          <ComplaintEntry complaint={complaint} stationName={entry.subject} />
        )}
        {kind !== 'complaint' && <EventEntry kind={kind} entry={entry} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: Spacing.md},
  marker: {alignItems: 'center'},
  connector: {flex: 1, width: 2, backgroundColor: Colors.line},
  spaced: {paddingBottom: Spacing.lg},
});
