import type {Pump} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  CallButton,
  Callout,
  Column,
  dotted,
  Fact,
  Panel,
  SummaryCard,
  useRouter,
} from '../../../shared';
import {CertificateButton} from '../../documents';
import {CoverSummary} from './CoverSummary';
import {HolderCard} from './HolderCard';
import {PumpCard} from './PumpCard';

interface PumpDetailsProps {
  pump: Pump;
  /** Displayed below the first card. */
  actions?: ReactNode;
}

/** The model, cover, holder and sale of `pump`, as far as the server disclosed them. */
export function PumpDetails({pump, actions}: PumpDetailsProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  const {holder, sale, warranty, amc, replacedBy} = pump;

  return (
    <Column gap="md">
      {replacedBy ? (
        <Callout
          tone="amber"
          icon="swap-horizontal"
          message={t('pumps.replacedBy', {serial: replacedBy})}
          action={{
            label: t('pumps.open'),
            onPress: () => router.openScreen('Pump', {serial: replacedBy}),
          }}
        />
      ) : null}
      <PumpCard pump={pump}>
        <Fact label={t('pumps.mfgDate')} value={dayText(pump.mfgDate)} />
        <Fact label={t('common.role.dealer')} value={pump.dealerName} />
        <Fact label={t('pumps.replacementFor')} value={pump.replacementFor} />
      </PumpCard>
      {actions}
      {(warranty || amc) && (
        <Panel>
          <CoverSummary pump={pump} />
          {warranty && pump.holderShown && (
            <CertificateButton kind="warranty" id={warranty.id} />
          )}
          {amc?.canReadCertificate && (
            <CertificateButton kind="amc" id={amc.id} />
          )}
        </Panel>
      )}
      {holder && (warranty || !sale) && (
        <HolderCard pump={pump} holder={holder} />
      )}
      {sale && (
        <SummaryCard
          icon="cart-outline"
          tone="violet"
          title={t('nav.NewSale')}
          subtitle={dotted(sale.customerName, sale.customerMobile)}
          trailing={
            role !== 'customer' && (
              <CallButton
                name={sale.customerName}
                number={sale.customerMobile}
              />
            )
          }>
          <Fact label={t('sales.saleDate')} value={dayText(sale.saleDate)} />
          <Fact label={t('sales.invoiceNo')} value={sale.invoiceNo} />
        </SummaryCard>
      )}
    </Column>
  );
}
