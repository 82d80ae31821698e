import {
  formatRupees,
  type SpareOrderDraft,
  type SpareOrderLine,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  dotted,
  FieldMessage,
  IconButton,
  QuantityField,
  Row,
  SummaryCard,
  useField,
  type SchemaForm,
} from '../../../shared';
import {Colors} from '../../../theme';
import {formatLineAmount} from '../spares.utils';

interface SpareLineEditorProps {
  form: SchemaForm<SpareOrderDraft>;
  index: number;
  line: SpareOrderLine;
  onRemove(): void;
}

export function SpareLineEditor({
  form,
  index,
  line,
  onRemove,
}: SpareLineEditorProps): ReactElement {
  const {t} = useTranslator();
  const {error: partError} = useField(form, `lines.${index}.partId`);
  const {name, code, price} = line;
  return (
    <SummaryCard
      title={name}
      subtitle={dotted(
        code,
        t('spares.unitPrice', {price: formatRupees(price)}),
      )}
      trailing={<AppText bold>{formatLineAmount(line)}</AppText>}>
      <FieldMessage error={partError} />
      <Row spread>
        <QuantityField
          form={form}
          name={`lines.${index}.qty`}
          label={t('spares.quantityOf', {name})}
        />
        <IconButton
          icon="trash-outline"
          label={t('spares.removePart', {name})}
          color={Colors.textSoft}
          onPress={onRemove}
        />
      </Row>
    </SummaryCard>
  );
}
