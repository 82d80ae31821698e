import {FAULT_CATEGORIES, type FaultCategory} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Icon,
  Labelled,
  Row,
  Tappable,
  useField,
  type SchemaForm,
} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';
import {FAULT_ICONS} from '../complaints.utils';
import type {ComplaintValues} from '../hooks/useComplaintForm';

const MIN_TILE_WIDTH = 82;

interface FaultFieldProps {
  form: SchemaForm<ComplaintValues>;
  onSelect(category: FaultCategory): void;
}

export function FaultField({form, onSelect}: FaultFieldProps): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, 'category');
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const label = t('complaints.chooseFault');
  return (
    <Labelled label={label} error={error && t('complaints.faultRequired')}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {FAULT_CATEGORIES.map(category => {
          const isSelected = field.value === category;
          const color = isSelected ? Colors.onPrimary : Colors.text;
          return (
            <Tappable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={[styles.tile, {minWidth}, isSelected && styles.selected]}>
              <Icon
                name={FAULT_ICONS[category]}
                size={28}
                color={isSelected ? color : Colors.primary}
              />
              <AppText size="xs" align="center" color={color}>
                {t(`complaints.category.${category}`)}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
    paddingVertical: Spacing.md,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.outline,
    borderRadius: Radius.card,
  },
  selected: {backgroundColor: Colors.primary, borderColor: Colors.primary},
});
