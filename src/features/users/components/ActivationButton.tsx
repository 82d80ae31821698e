import type {User} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {askFirst, Button, showToast, useAction} from '../../../shared';

interface ActivationButtonProps {
  user: User;
}

export function ActivationButton({
  user: {id, name, active},
}: ActivationButtonProps): ReactElement {
  const {t} = useTranslator();
  const deactivateUser = useAction(async () => {
    const isConfirmed = await askFirst({
      icon: 'ban-outline',
      tone: 'red',
      title: t('users.deactivateTitle', {name}),
      message: t('users.deactivateMessage'),
      yes: t('users.deactivate'),
    });
    if (isConfirmed) {
      await usersApi.update({params: {id}, body: {active: false}});
      showToast(t('users.deactivatedToast'));
    }
  });
  const reactivateUser = useAction(async () => {
    await usersApi.update({params: {id}, body: {active: true}});
    showToast(t('users.reactivatedToast'));
  });

  return active ? (
    <Button
      kind="plain"
      icon="ban-outline"
      label={t('users.deactivate')}
      busy={deactivateUser.busy}
      onPress={deactivateUser.run}
    />
  ) : (
    <Button
      icon="refresh-outline"
      label={t('users.reactivate')}
      busy={reactivateUser.busy}
      onPress={reactivateUser.run}
    />
  );
}
