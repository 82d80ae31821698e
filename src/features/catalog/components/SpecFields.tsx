import {MAX_SPECS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  Column,
  IconButton,
  Row,
  SectionTitle,
  TextField,
  type SchemaForm,
} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import type {ModelFormValues} from '../modelForm.schema';

interface SpecFieldsProps {
  form: SchemaForm<ModelFormValues>;
}

export function SpecFields({form}: SpecFieldsProps): ReactElement {
  const {t} = useTranslator();
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'specs',
  });
  const addAction = {
    icon: 'add',
    label: t('common.add'),
    onPress: (): void => append({name: '', value: ''}),
  } as const;

  return (
    <>
      <SectionTitle
        title={t('catalog.specs')}
        action={fields.length < MAX_SPECS ? addAction : undefined}
      />
      {fields.map(({id}, index) => (
        <Row key={id} style={styles.row}>
          <Column grow>
            <TextField
              form={form}
              name={`specs.${index}.name`}
              label={t('catalog.specName', {number: index + 1})}
            />
          </Column>
          <Column grow>
            <TextField
              form={form}
              name={`specs.${index}.value`}
              label={t('catalog.specValue', {number: index + 1})}
            />
          </Column>
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              label={t('catalog.removeSpec', {number: index + 1})}
              color={Colors.textSoft}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  removeButton: {paddingTop: Spacing.xxl},
});
