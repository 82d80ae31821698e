import type {User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge} from '../../../shared';

interface UserBadgeProps {
  user: User;
}

export function UserBadge({user}: UserBadgeProps): ReactElement {
  const {t} = useTranslator();
  if (!user.active) {
    return <Badge tone="red" label={t('users.deactivated')} />;
  }
  if (!user.loginId) {
    return <Badge tone="gray" label={t('users.noLogin')} />;
  }
  return <Badge tone="green" label={t('common.active')} />;
}
