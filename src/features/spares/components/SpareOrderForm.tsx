import {
  calculateSpareOrderTotal,
  formatRupees,
  readNumber,
  SpareOrderDraft,
  type Part,
  type SpareOrderLine,
} from '@pumpsetu/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {sparesApi} from '../../../services/api/endpoints/spares.api';
import {
  Fact,
  FieldMessage,
  FormScreen,
  SectionTitle,
  showToast,
  SummaryCard,
  TextField,
  useField,
  useRouter,
  useSchemaForm,
  type SchemaForm,
} from '../../../shared';
import {PartPicker} from '../../catalog';
import {useIdempotencyKey} from '../../sync';
import {toSpareOrderLine} from '../spares.utils';
import {SpareLineEditor} from './SpareLineEditor';

interface EmptyLinesCardProps {
  form: SchemaForm<SpareOrderDraft>;
  onPress(): void;
}

function EmptyLinesCard({form, onPress}: EmptyLinesCardProps): ReactElement {
  const {t} = useTranslator();
  const {error} = useField(form, 'lines');
  return (
    <>
      <SummaryCard
        icon="search-outline"
        tone="amber"
        title={t('catalog.choosePart')}
        subtitle={t('spares.noParts')}
        onPress={onPress}
      />
      <FieldMessage error={error} />
    </>
  );
}

interface SpareOrderFormProps {
  initialLines: SpareOrderLine[];
  complaintId?: string;
  /** The picker lists this model's parts first. */
  modelId?: string;
  /** Rendered above the lines. */
  children?: ReactNode;
}

export function SpareOrderForm({
  initialLines,
  complaintId,
  modelId,
  children,
}: SpareOrderFormProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const idempotencyKey = useIdempotencyKey();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useSchemaForm(SpareOrderDraft, {
    defaults: {lines: initialLines, complaintId, note: ''},
    async onSubmit(body) {
      const {id, number} = await sparesApi.create({body, idempotencyKey});
      showToast(t('spares.toast.submitted', {number}));
      router.replaceScreen('SpareOrder', {id});
    },
  });
  const lineFields = useFieldArray({control: form.control, name: 'lines'});
  const lines = form
    .watch('lines')
    .map(line => ({...line, qty: readNumber(String(line.qty)) ?? 0}));
  const openPicker = (): void => setIsPickerOpen(true);

  function addPart(part: Part): void {
    const index = lines.findIndex(line => line.partId === part.id);
    const existingLine = lines[index];
    if (existingLine) {
      lineFields.update(index, {...existingLine, qty: existingLine.qty + 1});
    } else {
      lineFields.append(toSpareOrderLine(part), {shouldFocus: false});
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('spares.formTitle')}
      submitLabel={t('spares.submit')}
      footer={
        <Fact
          strong
          label={t('spares.total')}
          value={formatRupees(calculateSpareOrderTotal(lines))}
        />
      }>
      {children}
      <SectionTitle
        title={t('catalog.parts')}
        action={{icon: 'add', label: t('spares.addPart'), onPress: openPicker}}
      />
      {lines.length === 0 && (
        <EmptyLinesCard form={form} onPress={openPicker} />
      )}
      {lines.map((line, index) => (
        <SpareLineEditor
          key={lineFields.fields[index]?.id ?? index}
          form={form}
          index={index}
          line={line}
          onRemove={() => lineFields.remove(index)}
        />
      ))}
      <TextField
        form={form}
        name="note"
        kind="paragraph"
        label={t('spares.note')}
        optional
      />
      {isPickerOpen && (
        <PartPicker
          modelId={modelId}
          onPick={addPart}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
