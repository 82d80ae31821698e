import {formatRupees, sumRupees, type Statement} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Chip,
  ChipStrip,
  Column,
  dotted,
  HeroCard,
  useRouter,
} from '../../../shared';

interface StatementOverviewProps {
  statement: Statement;
}

/** The amount owed over all months, with links to the other unpaid months. */
export function StatementOverview({
  statement: {owed, otherUnpaidMonths},
}: StatementOverviewProps): ReactElement {
  const {t, monthText} = useTranslator();
  const router = useRouter();
  const totalOwed = sumRupees([
    owed,
    ...otherUnpaidMonths.map(row => row.owed),
  ]);

  return (
    <>
      <HeroCard label={t('statements.owed')} value={formatRupees(totalOwed)} />
      {otherUnpaidMonths.length > 0 && (
        <Column>
          <AppText size="sm" soft>
            {t('statements.otherUnpaidMonths')}
          </AppText>
          <ChipStrip>
            {otherUnpaidMonths.map(row => (
              <Chip
                key={row.month}
                chosen={false}
                label={dotted(monthText(row.month), formatRupees(row.owed))}
                onPress={() => router.setParams({month: row.month})}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
    </>
  );
}
