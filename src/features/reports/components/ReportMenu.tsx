import {REPORT_NAMES, REPORT_TITLES, type ReportName} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Icon,
  OptionSheet,
  Tappable,
  type IconName,
} from '../../../shared';
import {Colors, Radius, Size, Spacing, Tones} from '../../../theme';

const REPORT_ICONS: Record<ReportName, IconName> = {
  'open-complaints': 'hourglass-outline',
  stations: 'speedometer-outline',
  batches: 'layers-outline',
  models: 'water-outline',
  'manufacture-months': 'calendar-outline',
  'warranty-cost': 'shield-checkmark-outline',
  parts: 'cog-outline',
  dealers: 'storefront-outline',
  amc: 'wallet-outline',
  points: 'ribbon-outline',
};

interface ReportMenuProps {
  value: ReportName;
  onChange(report: ReportName): void;
}

export function ReportSidebar({
  value,
  onChange,
}: ReportMenuProps): ReactElement {
  const {t, language} = useTranslator();
  return (
    <ScrollView style={styles.sidebar}>
      <View
        role="radiogroup"
        aria-label={t('nav.Reports')}
        style={styles.sidebarItems}>
        {REPORT_NAMES.map(name => {
          const isSelected = name === value;
          const color = isSelected ? Tones.red.ink : Colors.text;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(name)}
              style={[styles.item, isSelected && styles.selectedItem]}>
              <Icon name={REPORT_ICONS[name]} size={20} color={color} />
              <AppText bold={isSelected} color={color} style={styles.title}>
                {REPORT_TITLES[name][language]}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

export function ReportPicker({value, onChange}: ReportMenuProps): ReactElement {
  const {t, language} = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.item, styles.picker]}>
        <Icon name={REPORT_ICONS[value]} size={20} color={Colors.primary} />
        <AppText bold style={styles.title}>
          {REPORT_TITLES[value][language]}
        </AppText>
        <Icon name="chevron-down" size={18} color={Colors.textSoft} />
      </Tappable>
      {isOpen && (
        <OptionSheet
          label={t('nav.Reports')}
          options={REPORT_NAMES.map(name => ({
            value: name,
            label: REPORT_TITLES[name][language],
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sidebar: {flexGrow: 0, flexShrink: 0, width: '23%'},
  sidebarItems: {
    gap: Spacing.xs,
    paddingVertical: Spacing.md,
    paddingLeft: Spacing.lg,
  },
  item: {
    minHeight: Size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  selectedItem: {backgroundColor: Tones.red.tint},
  picker: {
    minHeight: Size.control,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.outline,
  },
  title: {flex: 1},
});
