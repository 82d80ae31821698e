import {can, COMPLAINT_STATUSES, type ComplaintQuery} from '@pumpsetu/domain';
import {without} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {
  Chip,
  ChipChoice,
  ChipMenu,
  ChipStrip,
  ReportFilterChip,
  useRouter,
  type ChoiceProps,
} from '../../../shared';

type StatusFilter = ComplaintQuery['status'];

const BASIC_FILTERS: StatusFilter[] = [
  undefined,
  'unfinished',
  'closed',
  'cancelled',
];

// The two excluded statuses appear only in timelines.
const STAFF_FILTERS: StatusFilter[] = [
  undefined,
  'unfinished',
  ...without(COMPLAINT_STATUSES, 'estimate_approved', 'estimate_rejected'),
];

interface ComplaintFiltersProps {
  status: StatusFilter;
  isOverdueOnly: boolean;
  reportFilters: Record<string, string | undefined>;
}

export function ComplaintFilters({
  status,
  isOverdueOnly,
  reportFilters,
}: ComplaintFiltersProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {role} = useProfile();
  const isStaff = can(role, 'readJobInternals');
  const statusChoice: ChoiceProps<StatusFilter> = {
    label: t('common.status'),
    value: status,
    options: (isStaff ? STAFF_FILTERS : BASIC_FILTERS).map(value => ({
      value,
      label: value ? t(`complaints.status.${value}`) : t('common.all'),
    })),
    onChange: value => router.setParams({status: value}),
  };

  return (
    <ChipStrip>
      <ReportFilterChip params={reportFilters} />
      {isStaff ? (
        <>
          <ChipMenu {...statusChoice} />
          <Chip
            role="checkbox"
            label={t('complaints.overdue')}
            chosen={isOverdueOnly}
            onPress={() =>
              router.setParams({overdue: isOverdueOnly ? undefined : 'true'})
            }
          />
        </>
      ) : (
        <ChipChoice {...statusChoice} />
      )}
    </ChipStrip>
  );
}
