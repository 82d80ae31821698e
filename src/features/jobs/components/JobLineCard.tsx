import {formatRupees} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Column,
  dotted,
  IconButton,
  Labelled,
  Panel,
  QuantityField,
  Row,
  Segments,
  Summary,
  TextField,
  type SchemaForm,
} from '../../../shared';
import {Colors} from '../../../theme';
import {calculateDraftTotal, type JobCardValues} from '../jobCardForm';

interface JobLineCardProps {
  form: SchemaForm<JobCardValues>;
  index: number;
  onRemove(): void;
}

export function JobLineCard({
  form,
  index,
  onRemove,
}: JobLineCardProps): ReactElement {
  const {t} = useTranslator();
  const path = `lines.${index}` as const;
  const line = useWatch({control: form.control, name: path});
  const listPrice =
    line.listPrice !== null &&
    t('jobs.listPriceOf', {price: formatRupees(line.listPrice)});

  return (
    <Panel>
      <Row style={!line.partId && styles.alignBottom}>
        <Column grow>
          {line.partId ? (
            <Summary
              title={line.description}
              subtitle={dotted(line.partCode, listPrice)}
            />
          ) : (
            <TextField
              form={form}
              name={`${path}.description`}
              label={t('jobs.item')}
            />
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          color={Colors.textSoft}
          label={t('jobs.removeLine', {
            item: line.description || t('jobs.item'),
          })}
          onPress={onRemove}
        />
      </Row>
      <Row wrap style={styles.alignTop}>
        <Labelled label={t('common.quantity')}>
          <QuantityField
            form={form}
            name={`${path}.qty`}
            label={t('common.quantity')}
          />
        </Labelled>
        <Column style={styles.rate}>
          <TextField
            form={form}
            name={`${path}.rate`}
            kind="rupees"
            label={t('jobs.rate')}
          />
        </Column>
      </Row>
      <Row wrap spread>
        <Segments
          label={t('jobs.charge')}
          value={line.chargeable}
          options={[
            {value: false, label: t('jobs.free')},
            {value: true, label: t('jobs.chargeable')},
          ]}
          onChange={value => form.setValue(`${path}.chargeable`, value)}
        />
        <AppText size="lg" bold>
          {formatRupees(calculateDraftTotal([line]))}
        </AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  alignTop: {alignItems: 'flex-start'},
  alignBottom: {alignItems: 'flex-end'},
  rate: {flexGrow: 1, flexBasis: 96},
});
