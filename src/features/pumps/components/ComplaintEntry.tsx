import {dayInIndia, type PumpHistoryEntry} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Column,
  dotted,
  Icon,
  Row,
  Tappable,
  useRouter,
} from '../../../shared';
import {Colors} from '../../../theme';

interface ComplaintEntryProps {
  complaint: NonNullable<PumpHistoryEntry['complaint']>;
  stationName: string | null;
}

export function ComplaintEntry({
  complaint,
  stationName,
}: ComplaintEntryProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  return (
    <Tappable
      onPress={() => router.openScreen('Complaint', {id: complaint.id})}>
      <Column gap="xs">
        <Row>
          <Column grow>
            <AppText bold>
              {dotted(
                complaint.number,
                t(`complaints.category.${complaint.category}`),
              )}
            </AppText>
            {stationName ? (
              <AppText size="sm" soft>
                {stationName}
              </AppText>
            ) : null}
          </Column>
          <Icon name="chevron-forward" color={Colors.textSoft} />
        </Row>
        {complaint.timeline.map(({status, at}, index) => (
          <Row key={index} wrap spread gap="xs">
            <AppText size="sm" bold={index === complaint.timeline.length - 1}>
              {t(`complaints.status.${status}`)}
            </AppText>
            <AppText size="sm" soft>
              {dayText(dayInIndia(at))}
            </AppText>
          </Row>
        ))}
      </Column>
    </Tappable>
  );
}
