import {SpareDispatch, type SpareOrder} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {dotted, FormSheet, TextField, useSchemaForm} from '../../../shared';

interface DocketSheetProps {
  order: SpareOrder;
  onDispatched(order: SpareOrder): void;
  onClose(): void;
}

export function DocketSheet({
  order,
  onDispatched,
  onClose,
}: DocketSheetProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(SpareDispatch, {
    defaults: {docketNo: '', carrier: ''},
    async onSubmit(body) {
      const dispatchedOrder = await sparesApi.dispatch({
        params: {id: order.id},
        body,
      });
      onClose();
      onDispatched(dispatchedOrder);
    },
  });
  return (
    <FormSheet
      form={form}
      title={dotted(order.number, order.ssName)}
      submitLabel={t('spares.dispatch')}
      onClose={onClose}>
      <TextField
        autoFocus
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
    </FormSheet>
  );
}
