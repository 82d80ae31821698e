import {ROLES, type Role} from '@pumpsetu/domain';
import type {IconName} from '../../shared';
import type {Tone} from '../../theme';

export const ROLE_ICONS: Record<Role, {icon: IconName; tone: Tone}> = {
  customer: {icon: 'person-outline', tone: 'blue'},
  dealer: {icon: 'storefront-outline', tone: 'green'},
  mechanic: {icon: 'build-outline', tone: 'amber'},
  ss: {icon: 'construct-outline', tone: 'violet'},
  ho: {icon: 'shield-checkmark-outline', tone: 'red'},
};

/** Returns undefined for a route param that is not a role. */
export function parseRole(param: string | undefined): Role | undefined {
  return ROLES.find(role => role === param);
}

export function hasGstinField(role: Role): boolean {
  return role === 'dealer' || role === 'ss';
}
