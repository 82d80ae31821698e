import {dayInIndia, type Redemption} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {AppText, dotted, SummaryCard} from '../../../shared';
import {formatDecisionRemark, formatPointCount} from '../rewards.utils';
import {RedemptionBadge} from './RedemptionBadge';

interface RedemptionCardProps {
  redemption: Redemption;
  selected?: boolean;
  onPress?(): void;
}

export function RedemptionCard({
  redemption,
  selected,
  onPress,
}: RedemptionCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  const isOwn = useProfile().id === redemption.userId;
  const remark = formatDecisionRemark(t, redemption);

  return (
    <SummaryCard
      title={formatPointCount(t, redemption.points)}
      subtitle={dotted(
        !isOwn && redemption.userName,
        dayText(dayInIndia(redemption.createdAt)),
        isOwn && redemption.note,
      )}
      trailing={<RedemptionBadge status={redemption.status} />}
      selected={selected}
      onPress={onPress}>
      {remark ? (
        <AppText size="sm">{t('rewards.headOfficeRemark', {remark})}</AppText>
      ) : null}
    </SummaryCard>
  );
}
