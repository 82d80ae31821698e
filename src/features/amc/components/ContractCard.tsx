import {formatRupees, type AmcContract} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, dotted, Row, SummaryCard} from '../../../shared';
import {PayoutBadge} from '../../payouts';
import {ContractBadge} from './ContractBadge';

interface ContractCardProps {
  contract: AmcContract;
  onPress?(): void;
}

export function ContractCard({
  contract,
  onPress,
}: ContractCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  const {payout} = contract;
  return (
    <SummaryCard
      title={contract.customerName}
      subtitle={dotted(contract.modelName, contract.serial)}
      trailing={<ContractBadge status={contract.status} />}
      onPress={onPress}>
      <AppText size="sm">
        {dotted(
          contract.planName,
          t('amc.until', {day: dayText(contract.endDate)}),
        )}
      </AppText>
      {payout && (
        <Row wrap spread>
          <AppText size="sm" bold>
            {t('amc.payoutAmount', {amount: formatRupees(payout.amount)})}
          </AppText>
          <PayoutBadge payout={payout} />
        </Row>
      )}
    </SummaryCard>
  );
}
