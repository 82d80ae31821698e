import {
  LABEL_SHEET,
  LABELS_PER_SHEET,
  LabelSerials,
  MAX_LABEL_COUNT,
  SerialLines,
  splitSerialLines,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import * as v from 'valibot';
import {useTranslator} from '../../../i18n';
import {documentsApi} from '../../../services/api/endpoints/documents.api';
import {services} from '../../../services/services';
import {
  Button,
  dotted,
  FormScreen,
  showToast,
  SummaryCard,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {SerialPickerSheet} from '../components/SerialPickerSheet';
import {useLabelSelection} from '../hooks/useLabelSelection';

const LabelValues = v.object({serials: v.pipe(SerialLines, LabelSerials)});

export function LabelsScreen(): ReactElement {
  const {t} = useTranslator();
  const initialSerials = useLabelSelection();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useSchemaForm(LabelValues, {
    defaults: {serials: initialSerials.join('\n')},
    async onSubmit(body) {
      await services().files.deliver(await documentsApi.createLabels({body}));
      showToast(t('documents.labelsReady'));
    },
  });
  const serials = splitSerialLines(form.watch('serials'));
  const sheetCount = Math.ceil(serials.length / LABELS_PER_SHEET);

  function setSerials(pickedSerials: string[]): void {
    form.setValue('serials', pickedSerials.join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('nav.Labels')}
      submitLabel={t('documents.createLabels')}>
      <TextField
        form={form}
        name="serials"
        kind="codeList"
        label={t('pumps.serials')}
        hint={t('documents.serialsHint', {limit: MAX_LABEL_COUNT})}
      />
      <Button
        kind="outline"
        icon="list-outline"
        label={t('documents.pickSerials')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SummaryCard
        icon="print-outline"
        tone="blue"
        title={
          serials.length === 0
            ? t('documents.labelStock')
            : dotted(
                t('documents.labelCount', {count: serials.length}),
                t('documents.sheetCount', {count: sheetCount}),
              )
        }
        subtitle={t('documents.printHint', {
          perSheet: LABELS_PER_SHEET,
          width: LABEL_SHEET.labelWidth,
          height: LABEL_SHEET.labelHeight,
        })}
      />
      {isPickerOpen && (
        <SerialPickerSheet
          serials={serials}
          onChange={setSerials}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
