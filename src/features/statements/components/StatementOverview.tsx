import {can, formatRupees, type Statement} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {statementsApi} from '../../../services/api/endpoints/statements.api';
import {useProfile} from '../../../services/session';
import {
  AppText,
  Chip,
  ChipStrip,
  Column,
  dotted,
  HeroCard,
  useGo,
} from '../../../shared';
import {BankPaymentSheet} from '../../payouts';

interface StatementOverviewProps {
  statement: Statement;
}

/** The month's totals, head office's payment button, and links to other unpaid months. */
export function StatementOverview({
  statement,
}: StatementOverviewProps): ReactElement {
  const {t, monthText} = useWording();
  const go = useGo();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const {unpaidIds, otherUnpaidMonths} = statement;
  const canPay = can(useProfile().role, 'administer') && unpaidIds.length > 0;

  return (
    <>
      <HeroCard
        label={t('statements.owed')}
        value={formatRupees(statement.owed)}
        caption={t('statements.billedAndPaid', {
          billed: formatRupees(statement.billed),
          paid: formatRupees(statement.paid),
        })}
        action={
          canPay
            ? {
                label: t('payouts.recordPayment'),
                onPress: () => setSheetOpen(true),
              }
            : undefined
        }
      />
      {otherUnpaidMonths.length > 0 && (
        <Column>
          <AppText size="sm" soft>
            {t('statements.otherUnpaidMonths')}
          </AppText>
          <ChipStrip>
            {otherUnpaidMonths.map(({month, owed}) => (
              <Chip
                key={month}
                chosen={false}
                label={dotted(monthText(month), formatRupees(owed))}
                onPress={() => go.setParams({month})}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
      {isSheetOpen && (
        <BankPaymentSheet
          ids={unpaidIds}
          amount={statement.owed}
          description={dotted(
            statement.ssName,
            t('statements.invoiceCount', {count: unpaidIds.length}),
          )}
          onPay={body => statementsApi.pay({body})}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
