import {can, formatRupees, type AmcContract} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {amcApi} from '../../../services/api/endpoints/amc.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  CallButton,
  Callout,
  dotted,
  Fact,
  Icon,
  Panel,
  Screen,
  SummaryCard,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {Colors} from '../../../theme';
import {CertificateButton} from '../../documents';
import {PayoutBadge} from '../../payouts';
import {ContractBadge} from '../components/ContractBadge';
import {ContractTerms} from '../components/ContractTerms';

interface ContractDetailsProps {
  contract: AmcContract;
}

function ContractDetails({contract}: ContractDetailsProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isHeadOffice = can(useProfile().role, 'administer');
  const {serial, payout, cancelReason} = contract;

  return (
    <>
      {cancelReason ? (
        <Callout
          tone="amber"
          icon="close-circle-outline"
          message={t('amc.cancelReason', {reason: cancelReason})}
        />
      ) : null}
      <SummaryCard
        icon="water-outline"
        tone="blue"
        title={contract.modelName}
        subtitle={serial}
        trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
        onPress={() => router.openScreen('Pump', {serial})}
      />
      <SummaryCard
        icon="person-outline"
        title={contract.customerName}
        subtitle={contract.customerMobile}
        trailing={
          <CallButton
            name={contract.customerName}
            number={contract.customerMobile}
          />
        }
      />
      <Panel>
        <ContractTerms {...contract} />
        <Fact label={t('amc.soldBy')} value={contract.sellerName} />
        {contract.status !== 'cancelled' && (
          <CertificateButton kind="amc" id={contract.id} />
        )}
      </Panel>
      {payout && (
        <SummaryCard
          icon="wallet-outline"
          tone="violet"
          title={t('amc.payoutAmount', {amount: formatRupees(payout.amount)})}
          subtitle={dotted(
            t('amc.payoutShare', {percent: contract.payoutPct}),
            payout.paidOn && dayText(payout.paidOn),
            payout.reference,
          )}
          trailing={<PayoutBadge payout={payout} />}
          onPress={() =>
            router.openScreen(
              'Payouts',
              isHeadOffice ? {partnerId: payout.partnerId} : {},
            )
          }
        />
      )}
      {isHeadOffice && contract.status === 'active' && (
        <Button
          kind="outline"
          label={t('amc.openCorrections')}
          onPress={() => router.openScreen('Corrections', {serial})}
        />
      )}
    </>
  );
}

export function AmcContractScreen({
  id,
}: ScreenParams['AmcContract']): ReactElement {
  const {t} = useTranslator();
  const source = useRecord(amcApi.get, {params: {id}});
  return (
    <Screen
      refreshable
      title={t('amc.contract')}
      layout="form"
      actions={source.data && <ContractBadge status={source.data.status} />}>
      <WhenLoaded source={source}>
        {contract => <ContractDetails contract={contract} />}
      </WhenLoaded>
    </Screen>
  );
}
