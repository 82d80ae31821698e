import {DispatchInput, field, SerialLines} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {stockApi} from '../../../services/api/endpoints/stock.api';
import {
  FormSheet,
  LookupField,
  SegmentsField,
  showToast,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {userLookup} from '../../users';

const commonEntries = {
  serials: SerialLines,
  reason: DispatchInput.entries.reason,
};

const DispatchValues = v.variant('destination', [
  v.object({
    destination: v.literal('dealer'),
    dealerId: field.id,
    ...commonEntries,
  }),
  v.object({destination: v.literal('company'), ...commonEntries}),
]);

const dealerLookup = userLookup('dealer');

interface DispatchSheetProps {
  /** The initial content of the editable list of serials. */
  serials: readonly string[];
  onSent(): void;
  onClose(): void;
}

export function DispatchSheet({
  serials,
  onSent,
  onClose,
}: DispatchSheetProps): ReactElement {
  const {t} = useTranslator();
  const form = useSchemaForm(DispatchValues, {
    defaults: {destination: 'dealer', serials: serials.join('\n'), reason: ''},
    async onSubmit(values) {
      const {count} = await stockApi.dispatch({
        body: {
          serials: values.serials,
          dealerId: values.destination === 'dealer' ? values.dealerId : null,
          reason: values.reason,
        },
      });
      showToast(
        count > 0
          ? t('pumps.dispatched', {count})
          : t('pumps.nothingDispatched'),
      );
      onSent();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('pumps.dispatchTitle')}
      submitLabel={t('pumps.dispatchSubmit')}
      onClose={onClose}>
      <TextField
        form={form}
        name="serials"
        kind="codeList"
        label={t('pumps.serials')}
        hint={t('pumps.serialsHint')}
      />
      <SegmentsField
        form={form}
        name="destination"
        label={t('pumps.destination')}
        options={[
          {value: 'dealer', label: t('common.role.dealer')},
          {value: 'company', label: t('pumps.at.at_factory')},
        ]}
      />
      {form.watch('destination') === 'dealer' && (
        <LookupField
          form={form}
          name="dealerId"
          lookup={dealerLookup}
          label={t('common.role.dealer')}
        />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('corrections.reasonHint')}
      />
    </FormSheet>
  );
}
