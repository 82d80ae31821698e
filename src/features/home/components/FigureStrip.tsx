import {
  dayInIndia,
  daysOfMonth,
  formatCount,
  formatRupees,
  type HomeFigure,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Tappable, useRouter, type Router} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';

type FigureName = HomeFigure['name'];

const FIGURE_LINKS: Record<FigureName, (router: Router) => void> = {
  points: router => router.openScreen('Rewards'),
  inStock: router => router.openScreen('Stock', {status: 'with_dealer'}),
  toReceive: router => router.openScreen('Stock', {status: 'dispatched'}),
  salesThisMonth: router =>
    router.openScreen('Sales', daysOfMonth(dayInIndia(new Date()).slice(0, 7))),
  payoutDue: router => router.openScreen('Payouts'),
  jobsToDo: router => router.openScreen('WorkQueue', {nextActor: 'station'}),
  jobsAwaitingApproval: router =>
    router.openScreen('WorkQueue', {nextActor: 'ho'}),
  overdueJobs: router => router.openScreen('Complaints', {overdue: 'true'}),
  unpaidInvoices: router => router.openScreen('Statements'),
  toApprove: router => router.openScreen('Approvals'),
  toAssign: router => router.openScreen('Approvals', {queue: 'assign'}),
};

const RUPEE_FIGURES: FigureName[] = ['payoutDue', 'unpaidInvoices'];

interface FigureStripProps {
  /** Undefined while loading. */
  figures: HomeFigure[] | undefined;
}

export function FigureStrip({figures}: FigureStripProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();

  return (
    <View testID="figures" style={styles.strip}>
      {!figures && <View style={styles.figure} />}
      {figures?.map(({name, value}) => (
        <Tappable
          key={name}
          role="link"
          style={styles.figure}
          onPress={() => FIGURE_LINKS[name](router)}>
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
