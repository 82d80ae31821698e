import type {PumpEventKind, PumpHistoryEntry} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, dotted} from '../../../shared';

const FIELD_FORMATS = {
  customerName: {labelKey: 'common.customerName', isDate: false},
  customerMobile: {labelKey: 'common.customerMobile', isDate: false},
  saleDate: {labelKey: 'sales.saleDate', isDate: true},
  invoiceNo: {labelKey: 'sales.invoiceNo', isDate: false},
  startDate: {labelKey: 'warranty.startDate', isDate: true},
  endDate: {labelKey: 'warranty.endDate', isDate: true},
  location: {labelKey: 'warranty.location', isDate: false},
} as const;

interface EventEntryProps {
  kind: PumpEventKind;
  entry: PumpHistoryEntry;
}

export function EventEntry({kind, entry}: EventEntryProps): ReactElement {
  const {t, dayText, timeText} = useTranslator();
  const {subject, reason} = entry;
  const isReturn = kind === 'moved' && subject === null;

  function formatChange({
    field,
    from,
    to,
  }: PumpHistoryEntry['changes'][number]): string {
    const {labelKey, isDate} = FIELD_FORMATS[field];
    return t('pumps.historyChange', {
      field: t(labelKey),
      from: isDate ? dayText(from) : from,
      to: isDate ? dayText(to) : to,
    });
  }

  return (
    <>
      <AppText bold>
        {dotted(t(`pumps.event.${isReturn ? 'returned' : kind}`), subject)}
      </AppText>
      <AppText size="sm" soft>
        {dotted(timeText(entry.at), entry.actorName)}
      </AppText>
      {entry.changes.map(change => (
        <AppText key={change.field} size="sm">
          {formatChange(change)}
        </AppText>
      ))}
      {reason ? (
        <AppText size="sm">{t('pumps.historyReason', {reason})}</AppText>
      ) : null}
    </>
  );
}
