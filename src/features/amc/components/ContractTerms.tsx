import {formatRupees, type AmcContract} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Fact} from '../../../shared';

type ContractTermsProps = Pick<
  AmcContract,
  'planName' | 'startDate' | 'endDate' | 'price' | 'paymentMode'
>;

export function ContractTerms({
  planName,
  startDate,
  endDate,
  price,
  paymentMode,
}: ContractTermsProps): ReactElement {
  const {t, dayText} = useTranslator();
  return (
    <>
      <Fact label={t('amc.step.plan')} value={planName} />
      <Fact label={t('amc.startDate')} value={dayText(startDate)} />
      <Fact strong label={t('amc.endDate')} value={dayText(endDate)} />
      <Fact strong label={t('amc.price')} value={formatRupees(price)} />
      <Fact label={t('amc.paymentMode')} value={t(`amc.mode.${paymentMode}`)} />
    </>
  );
}
