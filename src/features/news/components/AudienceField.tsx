import {ROLES, type Role} from '@pumpsetu/domain';
import {xor} from 'lodash-es';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslator} from '../../../i18n';
import {Chip, Labelled, Row, useField, type FieldProps} from '../../../shared';

/** A multi-select of roles. */
export function AudienceField<Input extends FieldValues>({
  form,
  name,
  ...labels
}: FieldProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, name);
  const selectedRoles: Role[] = field.value;
  return (
    <Labelled {...labels} error={error}>
      <Row wrap gap="xs" role="group" aria-label={labels.label}>
        {ROLES.map(role => (
          <Chip
            key={role}
            role="checkbox"
            label={t(`common.role.${role}`)}
            chosen={selectedRoles.includes(role)}
            icon={selectedRoles.includes(role) ? 'checkmark' : undefined}
            onPress={() => field.onChange(xor(selectedRoles, [role]))}
          />
        ))}
      </Row>
    </Labelled>
  );
}
