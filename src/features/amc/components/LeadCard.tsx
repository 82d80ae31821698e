import {dayInIndia, type AmcLead} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Badge,
  Button,
  CallButton,
  dotted,
  Row,
  SummaryCard,
  useRouter,
} from '../../../shared';

interface LeadProps {
  lead: AmcLead;
}

export function LeadBadge({lead: {cover, endDate}}: LeadProps): ReactElement {
  const {t, dayText} = useTranslator();
  const hasEnded = endDate < dayInIndia(new Date());
  return (
    <Badge
      tone={hasEnded ? 'red' : 'amber'}
      label={t(`amc.${hasEnded ? 'ended' : 'ends'}.${cover}`, {
        day: dayText(endDate),
      })}
    />
  );
}

export function LeadAction({
  lead: {serial, renewableFrom},
}: LeadProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  return renewableFrom ? (
    <AppText size="sm" soft>
      {t('amc.renewableFrom', {day: dayText(renewableFrom)})}
    </AppText>
  ) : (
    <Button
      kind="outline"
      label={t('amc.create')}
      onPress={() => router.openScreen('AmcForm', {serial})}
    />
  );
}

export function LeadCard({lead}: LeadProps): ReactElement {
  return (
    <SummaryCard
      title={lead.customerName}
      subtitle={dotted(lead.modelName, lead.serial)}
      trailing={
        <CallButton name={lead.customerName} number={lead.customerMobile} />
      }>
      <Row>
        <LeadBadge lead={lead} />
      </Row>
      <LeadAction lead={lead} />
    </SummaryCard>
  );
}
