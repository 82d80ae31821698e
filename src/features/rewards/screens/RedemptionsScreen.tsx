import {can, dayInIndia, formatCount, type Redemption} from '@pumpsetu/domain';
import {compact} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {useProfile} from '../../../services/session';
import {
  Button,
  RecordList,
  Screen,
  useRouter,
  type TableColumn,
} from '../../../shared';
import {RedemptionBadge} from '../components/RedemptionBadge';
import {RedemptionCard} from '../components/RedemptionCard';
import {formatDecisionRemark} from '../rewards.utils';

export function RedemptionsScreen({
  userId,
}: ScreenParams['Redemptions']): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const canApprove = can(useProfile().role, 'approve');
  const redemptions = usePages(rewardsApi.redemptions, {
    query: {status: 'all', userId},
  });

  return (
    <Screen
      title={t('rewards.redemptions')}
      layout="list"
      actions={
        canApprove && (
          <Button
            kind="plain"
            label={t('nav.Approvals')}
            onPress={() =>
              router.openScreen('Approvals', {queue: 'redemptions'})
            }
          />
        )
      }>
      <RecordList
        rows={redemptions}
        keyOf={redemption => redemption.id}
        card={redemption => <RedemptionCard redemption={redemption} />}
        columns={compact<TableColumn<Redemption>>([
          {
            title: t('common.date'),
            cell: ({createdAt}) => dayText(dayInIndia(createdAt)),
          },
          canApprove && {
            title: t('common.name'),
            cell: ({userName}) => userName,
            flex: 2,
          },
          {
            title: t('rewards.points'),
            cell: ({points}) => formatCount(points),
            bold: true,
          },
          {title: t('rewards.note'), cell: ({note}) => note, flex: 2},
          {
            title: t('common.status'),
            cell: ({status}) => <RedemptionBadge status={status} />,
          },
          {
            title: t('common.role.ho'),
            cell: redemption => formatDecisionRemark(t, redemption),
            flex: 2,
          },
        ])}
        empty={{
          icon: 'gift-outline',
          title: t('rewards.noRedemptions'),
          hint: t('rewards.noRedemptionsHint'),
        }}
      />
    </Screen>
  );
}
