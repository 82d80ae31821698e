import type {ReactElement, ReactNode} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {
  Callout,
  dotted,
  FormScreen,
  SummaryCard,
  TextField,
} from '../../../shared';
import type {CorrectionForm} from '../hooks/useCorrectionForm';

interface CorrectionLayoutProps<Input extends {reason: string}> {
  form: CorrectionForm<Input>;
  children?: ReactNode;
}

/** Surrounds a correction's own fields with the pump, the effect and the reason field. */
export function CorrectionLayout<Input extends {reason: string}>({
  form,
  children,
}: CorrectionLayoutProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {correction, pump, isIrreversible} = form;
  const title = t(`corrections.title.${correction}`);

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={isIrreversible ? title : t('common.save')}>
      <SummaryCard
        icon="water-outline"
        tone="blue"
        title={pump.serial}
        subtitle={dotted(
          pump.model.name,
          pump.holder?.name,
          pump.holder?.mobile,
        )}
      />
      <Callout
        tone={isIrreversible ? 'amber' : 'blue'}
        icon={isIrreversible ? 'warning-outline' : 'information-circle-outline'}
        message={t(`corrections.effect.${correction}`)}
      />
      {children}
      <TextField
        form={form}
        name={'reason' as Path<Input>}
        kind="paragraph"
        label={t('common.reason')}
        hint={t('corrections.reasonHint')}
      />
    </FormScreen>
  );
}
