import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWording} from '../../../i18n';
import {
  Column,
  MenuRow,
  Screen,
  SectionTitle,
  useIsWide,
} from '../../../shared';
import {Spacing} from '../../../theme';

const SECTIONS = [
  {name: 'people', rows: ['Users', 'Branches']},
  {name: 'pumps', rows: ['Imports', 'Labels', 'Sales', 'Warranties']},
  {name: 'service', rows: ['Invoices', 'Statements', 'SpareOrders']},
  {
    name: 'partners',
    rows: [
      'RewardRules',
      'Schemes',
      'PartnerPoints',
      'AmcPlans',
      'AmcContracts',
      'Payouts',
    ],
  },
  {name: 'company', rows: ['NewsDesk', 'Settings', 'ChangeLog']},
] as const;

export function AdminMenuScreen(): ReactElement {
  const {t} = useWording();
  const wide = useIsWide();
  return (
    <Screen title={t('nav.Admin')} layout="page">
      {SECTIONS.map(({name, rows}) => (
        <Column key={name} gap="sm">
          <SectionTitle title={t(`home.menu.${name}`)} />
          <View style={styles.rows}>
            {rows.map(row => (
              <View key={row} style={[styles.slot, wide && styles.quarter]}>
                <MenuRow to={row} />
              </View>
            ))}
          </View>
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: {flexDirection: 'row', flexWrap: 'wrap', margin: -Spacing.xs},
  slot: {width: '100%', padding: Spacing.xs},
  quarter: {width: '25%'},
});
