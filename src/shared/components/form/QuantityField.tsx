import {readNumber} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Spacing} from '../../../theme';
import {IconButton} from '../ui/IconButton';
import {InputBox} from '../ui/InputBox';
import {FieldMessage} from './Labelled';
import {useField, type FieldProps} from './useField';

/** A count of one or more, stepped or typed. Its label is for screen readers only. */
export function QuantityField<Input extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, name);
  const typed = String(field.value ?? '');
  const count = Math.round(readNumber(typed) ?? 0);

  return (
    <View style={styles.field}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        onChangeText={field.onChange}
        invalid={Boolean(error)}
        style={styles.count}
        before={
          <View style={styles.flush}>
            <IconButton
              icon="remove"
              label={t('common.fewer')}
              disabled={count <= 1}
              onPress={() => field.onChange(count - 1)}
            />
          </View>
        }
        after={
          <IconButton
            icon="add"
            label={t('common.more')}
            onPress={() => field.onChange(count + 1)}
          />
        }
      />
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {width: 136, gap: Spacing.xs},
  count: {textAlign: 'center', marginHorizontal: -Spacing.sm},
  flush: {marginLeft: -Spacing.md},
});
