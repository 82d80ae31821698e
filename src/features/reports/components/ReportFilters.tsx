import {
  assertRangeInOrder,
  CustomPeriod,
  PERIOD_PRESETS,
  type DayRange,
  type PeriodPreset,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {branchesApi} from '../../../services/api/endpoints/branches.api';
import {
  Chip,
  ChipChoice,
  ChipMenu,
  ChipStrip,
  DayField,
  FieldPair,
  FormSheet,
  LookupChip,
  useRouter,
  useIsWide,
  useSchemaForm,
  type ChoiceProps,
} from '../../../shared';
import {branchLookup} from '../../branches';
import type {SelectedPeriod} from '../reports.utils';

interface CustomPeriodSheetProps {
  range: DayRange;
  onClose(): void;
}

function CustomPeriodSheet({
  range: {from = '', to = ''},
  onClose,
}: CustomPeriodSheetProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const form = useSchemaForm(CustomPeriod, {
    defaults: {from, to},
    async onSubmit(range) {
      assertRangeInOrder(range);
      router.setParams({...range, period: undefined});
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('reports.chooseDates')}
      submitLabel={t('reports.show')}
      onClose={onClose}>
      <FieldPair>
        <DayField form={form} name="from" label={t('reports.firstDay')} />
        <DayField form={form} name="to" label={t('reports.lastDay')} />
      </FieldPair>
    </FormSheet>
  );
}

interface ReportFiltersProps {
  period: SelectedPeriod;
  branchId: string | undefined;
}

export function ReportFilters({
  period: {preset, range},
  branchId,
}: ReportFiltersProps): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const branch = useRecord(
    branchesApi.get,
    branchId ? {params: {id: branchId}} : null,
  );

  const customLabel =
    !preset && range.from && range.to
      ? `${dayText(range.from)} – ${dayText(range.to)}`
      : t('reports.chooseDates');
  const presetChoice: ChoiceProps<PeriodPreset | undefined> = {
    label: t('reports.periodFilter'),
    value: preset,
    options: PERIOD_PRESETS.map(value => ({
      value,
      label: t(`reports.period.${value}`),
    })),
    onChange: value =>
      router.setParams({period: value, from: undefined, to: undefined}),
  };

  return (
    <>
      <ChipStrip>
        <LookupChip
          label={t('common.branch')}
          lookup={branchLookup}
          value={branchId}
          valueLabel={branch.data?.name}
          onChange={value => router.setParams({branchId: value})}
        />
        {isWide ? (
          <ChipChoice {...presetChoice} />
        ) : (
          <ChipMenu {...presetChoice} />
        )}
        <Chip
          chosen={!preset}
          icon="calendar-outline"
          label={customLabel}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipStrip>
      {isSheetOpen && (
        <CustomPeriodSheet
          range={range}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
