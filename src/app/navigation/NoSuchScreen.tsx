import type {ReactElement} from 'react';
import {useWording} from '../../i18n';
import {BlankState, Screen, useGo} from '../../shared';

export function NoSuchScreen(): ReactElement {
  const {t, problemText} = useWording();
  const go = useGo();
  return (
    <Screen title={t('common.appName')}>
      <BlankState
        icon="lock-closed-outline"
        title={problemText({code: 'not_allowed'})}
        hint={t('common.noSuchPage')}
        action={{label: t('common.goHome'), onPress: () => go.to('Home')}}
      />
    </Screen>
  );
}
