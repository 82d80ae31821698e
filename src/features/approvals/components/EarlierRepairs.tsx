import {dayInIndia, formatRupees, type EarlierRepair} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Column, dotted, SummaryCard, useRouter} from '../../../shared';
import {formatHeadline} from '../../complaints';

interface EarlierRepairsProps {
  repairs: EarlierRepair[];
}

export function EarlierRepairs({
  repairs,
}: EarlierRepairsProps): ReactElement | null {
  const {t, dayText} = useTranslator();
  const router = useRouter();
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
          onPress={() => router.openScreen('Complaint', {id: repair.id})}
        />
      ))}
    </Column>
  );
}
