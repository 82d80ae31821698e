import type {Role} from '@pumpsetu/domain';
import {union} from 'lodash-es';
import type {Destination, ScreenName} from '../../shared';

export type TabName = Destination & ScreenName;

const PHONE_TABS: Record<Role, TabName[]> = {
  customer: ['Home', 'MyProducts', 'Scan', 'Complaints', 'Profile'],
  dealer: ['Home', 'Stock', 'Scan', 'Rewards', 'Profile'],
  mechanic: ['Home', 'Sales', 'Scan', 'Rewards', 'Profile'],
  ss: ['Home', 'WorkQueue', 'Scan', 'Invoices', 'Profile'],
  ho: ['Home', 'Approvals', 'Scan', 'Admin', 'Profile'],
};

const DESKTOP_TABS: Record<Role, TabName[]> = {
  ...PHONE_TABS,
  ho: [
    'Home',
    'Approvals',
    'Complaints',
    'Serials',
    'Reports',
    'Admin',
    'Profile',
  ],
};

export function tabsInBar(role: Role, wide: boolean): TabName[] {
  return (wide ? DESKTOP_TABS : PHONE_TABS)[role];
}

/** The same screens are tabs at every width, so that resizing loses no place. */
export function allTabs(role: Role): TabName[] {
  return union(PHONE_TABS[role], DESKTOP_TABS[role]);
}
