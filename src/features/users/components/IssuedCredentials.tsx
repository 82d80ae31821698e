import type {Credentials} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {Platform, Share} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  Button,
  Callout,
  Fact,
  Screen,
  SummaryCard,
  useAction,
} from '../../../shared';

interface IssuedCredentialsProps extends Credentials {
  title: string;
  name: string;
  onDone(): void;
}

/** Displays a saved password once, from component state; it is never cached or persisted. */
export function IssuedCredentials({
  title,
  name,
  loginId,
  password,
  onDone,
}: IssuedCredentialsProps): ReactElement {
  const {t} = useTranslator();
  const shareCredentials = useAction(() =>
    Share.share({message: t('users.shareMessage', {loginId, password})}),
  );

  return (
    <Screen
      title={title}
      layout="form"
      footer={<Button label={t('common.done')} onPress={onDone} />}>
      <SummaryCard
        icon="checkmark-circle-outline"
        tone="green"
        title={name}
        subtitle={t('users.canSignIn')}>
        <Fact strong label={t('auth.loginId')} value={loginId} />
        <Fact strong label={t('auth.password')} value={password} />
      </SummaryCard>
      <Callout
        tone="amber"
        icon="eye-off-outline"
        message={t('users.shownOnce')}
      />
      {Platform.OS !== 'web' && (
        <Button
          kind="outline"
          icon="share-social-outline"
          label={t('users.share')}
          onPress={shareCredentials.run}
        />
      )}
    </Screen>
  );
}
