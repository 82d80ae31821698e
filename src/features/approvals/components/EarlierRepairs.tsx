import {dayInIndia, formatRupees, type EarlierRepair} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {AppText, Column, dotted, SummaryCard, useGo} from '../../../shared';
import {formatHeadline} from '../../complaints';

interface EarlierRepairsProps {
  repairs: EarlierRepair[];
}

export function EarlierRepairs({
  repairs,
}: EarlierRepairsProps): ReactElement | null {
  const {t, dayText} = useWording();
  const go = useGo();
  if (repairs.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <AppText size="sm" soft>
        {t('approvals.earlierRepairs')}
      </AppText>
      {repairs.map(repair => (
        <SummaryCard
          key={repair.id}
          title={formatHeadline(t, repair)}
          subtitle={dotted(
            dayText(dayInIndia(repair.closedAt)),
            repair.stationName,
            ...repair.lines.map(line => line.description),
          )}
          trailing={<AppText>{formatRupees(repair.total)}</AppText>}
          onPress={() => go.to('Complaint', {id: repair.id})}
        />
      ))}
    </Column>
  );
}
