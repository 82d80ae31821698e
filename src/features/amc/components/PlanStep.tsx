import {amcPayout, formatRupees, type AmcPlan} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Column,
  dotted,
  FieldMessage,
  SectionTitle,
  SegmentsField,
  SummaryCard,
  Tappable,
  useField,
} from '../../../shared';
import type {AmcForm} from '../hooks/useAmcForm';

interface PlanOptionProps {
  plan: AmcPlan;
  selected: boolean;
  onPress(): void;
}

function PlanOption({plan, selected, onPress}: PlanOptionProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Tappable role="radio" aria-checked={selected} onPress={onPress}>
      <SummaryCard
        icon={selected ? 'radio-button-on' : 'radio-button-off'}
        tone={selected ? 'red' : 'gray'}
        title={plan.name}
        subtitle={dotted(
          t('amc.monthCount', {count: plan.months}),
          t('amc.payoutAmount', {amount: formatRupees(amcPayout(plan))}),
        )}
        trailing={
          <AppText size="lg" bold>
            {formatRupees(plan.price)}
          </AppText>
        }
        selected={selected}
      />
    </Tappable>
  );
}

interface PlanStepProps {
  amcForm: AmcForm;
  plans: AmcPlan[];
}

export function PlanStep({
  amcForm: {planForm, extensionStart, startDate},
  plans,
}: PlanStepProps): ReactElement {
  const {t, dayText} = useTranslator();
  const {field, error} = useField(planForm, 'planId');
  return (
    <>
      {extensionStart && (
        <SegmentsField
          form={planForm}
          name="startDate"
          label={t('amc.coverStarts')}
          hint={t(
            startDate === extensionStart
              ? 'amc.extensionHint'
              : 'amc.todayHint',
            {day: dayText(startDate)},
          )}
          options={[
            {value: null, label: t('amc.today')},
            {value: extensionStart, label: t('amc.afterWarranty')},
          ]}
        />
      )}
      <SectionTitle title={t('amc.choosePlan')} />
      <FieldMessage error={error} />
      <Column role="radiogroup" aria-label={t('amc.choosePlan')} gap="sm">
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            selected={plan.id === field.value}
            onPress={() => field.onChange(plan.id)}
          />
        ))}
      </Column>
    </>
  );
}
