import {formatRupees, type Invoice, type InvoiceParty} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText, Column, Fact, Row} from '../../../shared';
import {HeadOfficeRemark, LineTable} from '../../jobs';

const TAXES = ['cgst', 'sgst', 'igst'] as const;

interface PartyDetailsProps {
  label: string;
  party: InvoiceParty;
}

function PartyDetails({label, party}: PartyDetailsProps): ReactElement {
  const {t} = useTranslator();
  const {name, address, gstin} = party;
  return (
    <Column style={styles.party}>
      <AppText size="sm" soft>
        {label}
      </AppText>
      <AppText bold>{name}</AppText>
      {address ? <AppText size="sm">{address}</AppText> : null}
      {gstin ? (
        <AppText size="sm">{t('invoices.gstinOf', {gstin})}</AppText>
      ) : null}
    </Column>
  );
}

interface InvoiceDetailsProps {
  invoice: Invoice;
}

function InvoiceTotals({invoice}: InvoiceDetailsProps): ReactElement {
  const {t} = useTranslator();
  const taxes = TAXES.filter(tax => invoice[`${tax}Rate`] > 0);
  return (
    <Column gap="sm">
      {invoice.discount > 0 && (
        <>
          <Fact
            label={t('invoices.approvedEstimate')}
            value={formatRupees(invoice.estimateTotal)}
          />
          <Fact
            label={t('invoices.discount')}
            value={formatRupees(-invoice.discount)}
          />
        </>
      )}
      {taxes.length > 0 && (
        <Fact
          label={t('invoices.taxableValue')}
          value={formatRupees(invoice.amount)}
        />
      )}
      {taxes.map(tax => (
        <Fact
          key={tax}
          label={t(`invoices.${tax}`, {rate: invoice[`${tax}Rate`]})}
          value={formatRupees(invoice[tax])}
        />
      ))}
      <Fact
        strong
        label={t('common.total')}
        value={formatRupees(invoice.total)}
      />
      <AppText size="sm" soft>
        {invoice.placeOfSupply
          ? t('invoices.placeOfSupply', {state: invoice.placeOfSupply})
          : t('invoices.noGst')}
      </AppText>
    </Column>
  );
}

export function InvoiceDetails({invoice}: InvoiceDetailsProps): ReactElement {
  const {t} = useTranslator();
  const lines = invoice.lines.map(line => ({
    ...line,
    description: line.kind === 'labour' ? t('jobs.labour') : line.description,
    code: t(`invoices.taxCode.${line.kind}`, {code: line.taxCode}),
  }));
  return (
    <Column gap="md">
      <HeadOfficeRemark record={invoice} />
      <Row wrap gap="md" style={styles.parties}>
        <PartyDetails label={t('invoices.seller')} party={invoice.seller} />
        <PartyDetails label={t('invoices.buyer')} party={invoice.buyer} />
      </Row>
      <LineTable lines={lines}>
        <InvoiceTotals invoice={invoice} />
      </LineTable>
    </Column>
  );
}

const styles = StyleSheet.create({
  parties: {alignItems: 'flex-start'},
  party: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
});
