import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Column, MenuRow, Screen, SectionTitle} from '../../../shared';
import {CardGrid} from '../components/CardGrid';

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
  const {t} = useTranslator();
  return (
    <Screen title={t('nav.Admin')} layout="page">
      {SECTIONS.map(({name, rows}) => (
        <Column key={name} gap="sm">
          <SectionTitle title={t(`home.menu.${name}`)} />
          <CardGrid columnCount={4}>
            {rows.map(row => (
              <MenuRow key={row} to={row} />
            ))}
          </CardGrid>
        </Column>
      ))}
    </Screen>
  );
}
