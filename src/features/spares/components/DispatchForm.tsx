import {SpareDispatch, type SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {SubmitButton, TextField, useSchemaForm} from '../../../shared';

interface DispatchFormProps {
  orderId: string;
  onDispatched(order: SpareOrder): void;
}

export function DispatchForm({
  orderId,
  onDispatched,
}: DispatchFormProps): ReactElement {
  const {t} = useWording();
  const form = useSchemaForm(SpareDispatch, {
    defaults: {docketNo: '', carrier: ''},
    async onSubmit(body) {
      onDispatched(await sparesApi.dispatch({params: {id: orderId}, body}));
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="docketNo"
        kind="code"
        label={t('spares.docketNo')}
      />
      <TextField
        form={form}
        name="carrier"
        kind="name"
        label={t('spares.carrier')}
        optional
        submits
      />
      <SubmitButton form={form} submitLabel={t('spares.dispatch')} />
    </>
  );
}
