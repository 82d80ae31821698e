import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {usePages} from '../../../services/api';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {RecordList, Screen} from '../../../shared';
import {RedemptionCard} from '../components/RedemptionCard';

export function RedemptionsScreen({
  userId,
}: ScreenParams['Redemptions']): ReactElement {
  const {t} = useWording();
  const redemptions = usePages(rewardsApi.redemptions, {
    query: {status: 'all', userId},
  });
  return (
    <Screen title={t('rewards.redemptions')} layout="list">
      <RecordList
        rows={redemptions}
        keyOf={redemption => redemption.id}
        card={redemption => <RedemptionCard redemption={redemption} />}
        empty={{
          icon: 'gift-outline',
          title: t('rewards.noRedemptions'),
          hint: t('rewards.noRedemptionsHint'),
        }}
      />
    </Screen>
  );
}
