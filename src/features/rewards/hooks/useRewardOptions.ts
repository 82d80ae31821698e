import {EARNING_ROLES, REWARD_EVENTS} from '@pumpsetu/domain';
import {compact, union} from 'lodash-es';
import {useTranslator} from '../../../i18n';
import type {Option} from '../../../shared';
import {useModelCategories} from '../../catalog';

interface RewardOptions {
  events: Option<string>[];
  roles: Option<string>[];
  categories: Option<string | null>[];
}

/** Options of the rule and scheme forms. `storedCategory` stays selectable even if no model has it any more. */
export function useRewardOptions(
  storedCategory: string | null | undefined,
): RewardOptions {
  const {t} = useTranslator();
  const categories = union(useModelCategories(), compact([storedCategory]));
  return {
    events: REWARD_EVENTS.map(value => ({
      value,
      label: t(`rewards.reason.${value}`),
    })),
    roles: EARNING_ROLES.map(value => ({
      value,
      label: t(`common.role.${value}`),
    })),
    categories: [
      {value: null, label: t('rewards.anyCategory')},
      ...categories.map(value => ({value, label: value})),
    ],
  };
}
