import {PumpReplacement, type Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {correctionsApi} from '../../../services/api/endpoints/corrections.api';
import {TextField} from '../../../shared';
import {useCorrectionForm} from '../hooks/useCorrectionForm';
import {CorrectionLayout} from './CorrectionLayout';

interface ReplacePumpFormProps {
  pump: Pump;
}

export function ReplacePumpForm({pump}: ReplacePumpFormProps): ReactElement {
  const {t} = useTranslator();
  const form = useCorrectionForm(PumpReplacement, {
    correction: 'replacePump',
    pump,
    defaults: {newSerial: '', reason: ''},
    sendRequest: body =>
      correctionsApi.replacePump({params: {serial: pump.serial}, body}),
  });

  return (
    <CorrectionLayout form={form}>
      <TextField
        form={form}
        name="newSerial"
        kind="code"
        label={t('corrections.newSerial')}
      />
    </CorrectionLayout>
  );
}
