import type {Holder, Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {AppText, CallButton, dotted, Fact, SummaryCard} from '../../../shared';
import {PhotoStrip} from '../../media';

interface HolderCardProps {
  pump: Pump;
  holder: Holder;
}

export function HolderCard({
  pump: {warranty, holderShown},
  holder,
}: HolderCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  const {role} = useProfile();
  const canCall = holderShown && role !== 'customer';

  return (
    <SummaryCard
      icon={warranty ? 'shield-checkmark-outline' : 'cart-outline'}
      tone={holderShown ? 'green' : 'amber'}
      title={t(warranty ? 'pumps.alreadyRegistered' : 'pumps.alreadySold')}
      subtitle={dotted(holder.name, holder.mobile)}
      trailing={
        canCall && <CallButton name={holder.name} number={holder.mobile} />
      }>
      <Fact
        label={t('warranty.purchaseDate')}
        value={warranty && dayText(warranty.startDate)}
      />
      <Fact label={t('warranty.location')} value={warranty?.location} />
      {warranty?.billPhotoUrl ? (
        <>
          <AppText soft>{t('warranty.billPhoto')}</AppText>
          <PhotoStrip urls={[warranty.billPhotoUrl]} />
        </>
      ) : null}
    </SummaryCard>
  );
}
