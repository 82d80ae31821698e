import type {ReactElement} from 'react';
import {useTranslator} from '../../i18n';
import {BlankState, Screen, useRouter} from '../../shared';

export function NoSuchScreen(): ReactElement {
  const {t, problemText} = useTranslator();
  const router = useRouter();
  return (
    <Screen title={t('common.appName')}>
      <BlankState
        icon="lock-closed-outline"
        title={problemText({code: 'not_allowed'})}
        hint={t('common.noSuchPage')}
        action={{
          label: t('common.goHome'),
          onPress: () => router.openScreen('Home'),
        }}
      />
    </Screen>
  );
}
