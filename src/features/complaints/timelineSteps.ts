import {
  getNextActor,
  type Complaint,
  type ComplaintEvent,
} from '@pumpsetu/domain';
import type {Translate, Translator} from '../../i18n';
import {dotted, type TimelineStep} from '../../shared';

/** An estimate decision appends two events: the decision, then the resulting status. */
function getEventTitle(t: Translate, {step, status}: ComplaintEvent): string {
  if (status === 'in_repair') {
    return t('complaints.repairStarted');
  }
  if (step === 'reject_estimate' && status === 'inspected') {
    return t('complaints.returnedToStation');
  }
  return t(`complaints.step.${step}`);
}

function getEventState(
  {step, status}: ComplaintEvent,
  isCurrent: boolean,
): TimelineStep['state'] {
  if (
    status === 'estimate_rejected' ||
    step === 'reject_invoice' ||
    step === 'cancel'
  ) {
    return 'failed';
  }
  return isCurrent ? 'current' : 'completed';
}

export function buildTimelineSteps(
  {t, timeText}: Translator,
  complaint: Complaint,
): TimelineStep[] {
  const {timeline} = complaint;
  const isUnfinished = getNextActor(complaint) !== null;
  const steps: TimelineStep[] = timeline.map((event, index) => ({
    title: getEventTitle(t, event),
    subtitle: dotted(
      timeText(event.at),
      event.stationName
        ? `${event.actorName} › ${event.stationName}`
        : event.actorName,
      event.remark,
    ),
    state: getEventState(event, isUnfinished && index === timeline.length - 1),
  }));
  if (isUnfinished) {
    steps.push({title: t('complaints.closingPending'), state: 'upcoming'});
  }
  return steps;
}
