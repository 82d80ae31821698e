import {formatCount, type Redemption} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {rewardsApi} from '../../../services/api/endpoints/rewards.api';
import {
  AppText,
  CallButton,
  Column,
  DecisionBar,
  dotted,
  Fact,
  Panel,
  ReviewPane,
  SectionTitle,
  showToast,
  SummaryCard,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {formatPointCount} from '../rewards.utils';

interface RedemptionReviewProps {
  redemption: Redemption;
  onDecided(): void;
}

/** Head office's detail pane for an open redemption request. */
export function RedemptionReview({
  redemption,
  onDecided,
}: RedemptionReviewProps): ReactElement {
  const {t, timeText} = useTranslator();
  const router = useRouter();
  const {id, userId, points} = redemption;
  const summary = useRecord(rewardsApi.summary, {query: {userId}});

  async function settleRequest(remark: string): Promise<void> {
    await rewardsApi.settle({params: {id}, body: {remark}});
    showToast(t('rewards.requestSettled'));
    onDecided();
  }

  async function declineRequest(remark: string): Promise<void> {
    await rewardsApi.decline({params: {id}, body: {remark}});
    showToast(t('rewards.requestDeclined'));
    onDecided();
  }

  return (
    <ReviewPane
      footer={
        <DecisionBar
          approveLabel={t('rewards.settle')}
          rejectLabel={t('rewards.decline')}
          onApprove={settleRequest}
          onReject={declineRequest}
        />
      }>
      <Column>
        <SectionTitle
          title={t('rewards.reviewTitle', {
            points: formatPointCount(t, points),
          })}
          action={{
            label: t('rewards.openLedger'),
            onPress: () => router.openScreen('Rewards', {userId}),
          }}
        />
        <AppText size="sm" soft>
          {dotted(redemption.userName, timeText(redemption.createdAt))}
        </AppText>
      </Column>
      {redemption.note ? <AppText>{redemption.note}</AppText> : null}
      <WhenLoaded source={summary}>
        {partner => (
          <>
            <SummaryCard
              icon="storefront-outline"
              title={partner.name}
              subtitle={dotted(
                t(`common.role.${partner.role}`),
                partner.branchName,
                partner.mobile,
              )}
              trailing={
                <CallButton name={partner.name} number={partner.mobile} />
              }
            />
            <Panel>
              <Fact
                label={t('rewards.balance')}
                value={formatCount(partner.balance)}
              />
              <Fact
                label={t('rewards.flagged')}
                value={formatCount(partner.flagged)}
              />
              <Fact
                label={t('rewards.requested')}
                value={formatCount(partner.requested)}
              />
              <Fact
                strong
                label={t('rewards.balanceAfter')}
                value={formatCount(partner.balance - points)}
              />
            </Panel>
          </>
        )}
      </WhenLoaded>
    </ReviewPane>
  );
}
