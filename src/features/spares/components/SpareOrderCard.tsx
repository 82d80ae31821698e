import {dayInIndia, formatRupees, type SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {AppText, dotted, SummaryCard} from '../../../shared';
import {formatLinesSummary} from '../spares.utils';
import {SpareOrderBadge} from './SpareOrderBadge';

interface SpareOrderCardProps {
  order: SpareOrder;
  selected?: boolean;
  onPress?(): void;
}

export function SpareOrderCard({
  order,
  selected,
  onPress,
}: SpareOrderCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  const isOwnOrder = useProfile().id === order.ssId;
  return (
    <SummaryCard
      title={order.number}
      subtitle={dotted(
        isOwnOrder ? order.complaintNumber : order.ssName,
        dayText(dayInIndia(order.createdAt)),
      )}
      trailing={
        <>
          <AppText bold>{formatRupees(order.total)}</AppText>
          <SpareOrderBadge status={order.status} />
        </>
      }
      selected={selected}
      onPress={onPress}>
      <AppText size="sm">{formatLinesSummary(t, order.lines)}</AppText>
    </SummaryCard>
  );
}
