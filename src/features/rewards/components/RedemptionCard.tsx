import {dayInIndia, type Redemption} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {AppText, Badge, dotted, SummaryCard} from '../../../shared';
import type {Tone} from '../../../theme';
import {formatPointCount} from '../rewards.utils';

const STATUS_TONES: Record<Redemption['status'], Tone> = {
  open: 'amber',
  settled: 'green',
  declined: 'red',
};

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
  const {t, dayText} = useWording();
  const isOwn = useProfile().id === redemption.userId;
  const {status, note} = redemption;
  const remark =
    redemption.remark ??
    (status === 'declined' ? t('rewards.autoDeclined') : null);

  return (
    <SummaryCard
      title={formatPointCount(t, redemption.points)}
      subtitle={dotted(
        !isOwn && redemption.userName,
        dayText(dayInIndia(redemption.createdAt)),
        isOwn && note,
      )}
      trailing={
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`rewards.redemption.${status}`)}
        />
      }
      selected={selected}
      onPress={onPress}>
      {remark ? (
        <AppText size="sm">{t('rewards.headOfficeRemark', {remark})}</AppText>
      ) : null}
    </SummaryCard>
  );
}
