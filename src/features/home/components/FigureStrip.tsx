import {
  dayInIndia,
  daysOfMonth,
  formatCount,
  formatRupees,
  type HomeFigure,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWording} from '../../../i18n';
import {AppText, Tappable, useGo, type Go} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';

type FigureName = HomeFigure['name'];

const FIGURE_LINKS: Record<FigureName, (go: Go) => void> = {
  points: go => go.to('Rewards'),
  inStock: go => go.to('Stock', {status: 'with_dealer'}),
  toReceive: go => go.to('Stock', {status: 'dispatched'}),
  salesThisMonth: go =>
    go.to('Sales', daysOfMonth(dayInIndia(new Date()).slice(0, 7))),
  payoutDue: go => go.to('Payouts'),
  jobsToDo: go => go.to('WorkQueue', {nextActor: 'station'}),
  jobsAwaitingApproval: go => go.to('WorkQueue', {nextActor: 'ho'}),
  overdueJobs: go => go.to('Complaints', {overdue: 'true'}),
  unpaidInvoices: go => go.to('Statements'),
  toApprove: go => go.to('Approvals'),
  toAssign: go => go.to('Approvals', {queue: 'assign'}),
};

const RUPEE_FIGURES: FigureName[] = ['payoutDue', 'unpaidInvoices'];

interface FigureStripProps {
  /** Undefined while loading. */
  figures: HomeFigure[] | undefined;
}

export function FigureStrip({figures}: FigureStripProps): ReactElement {
  const {t} = useWording();
  const go = useGo();

  return (
    <View testID="figures" style={styles.strip}>
      {!figures && <View style={styles.figure} />}
      {figures?.map(({name, value}) => (
        <Tappable
          key={name}
          role="link"
          style={styles.figure}
          onPress={() => FIGURE_LINKS[name](go)}>
          <AppText size="lg" bold color={Colors.onPrimary}>
            {RUPEE_FIGURES.includes(name)
              ? formatRupees(value)
              : formatCount(value)}
          </AppText>
          <AppText size="xs" color={Colors.onPrimary}>
            {t(`home.figure.${name}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
  figure: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.xs,
    backgroundColor: Colors.onPrimaryTint,
    borderRadius: Radius.control,
  },
});
