import type {CodeChannel} from '@pumpsetu/domain';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {recoveryApi} from '../../../services/api/endpoints/auth.api';
import {Button, Callout, WhenLoaded} from '../../../shared';
import type {SignedOutParams} from '../auth.types';
import {CodeRequestForm} from '../components/CodeRequestForm';
import {PasswordResetForm} from '../components/PasswordResetForm';
import {WelcomeCard} from '../components/WelcomeCard';

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutParams, 'ForgotPassword'>): ReactElement {
  const {t} = useTranslator();
  const channelQuery = useRecord(recoveryApi.getChannel, {}, {once: true});
  const [requestedLoginId, setRequestedLoginId] = useState<string>();

  function openSignIn(): void {
    navigation.popTo('SignIn');
  }

  function renderStep({channel}: {channel: CodeChannel | null}): ReactElement {
    if (!channel) {
      return (
        <Callout
          tone="blue"
          icon="call-outline"
          message={t('auth.contactBranch')}
        />
      );
    }
    if (!requestedLoginId) {
      return (
        <CodeRequestForm
          channel={channel}
          initialLoginId={route.params?.loginId ?? ''}
          onRequested={setRequestedLoginId}
        />
      );
    }
    return (
      <PasswordResetForm
        channel={channel}
        loginId={requestedLoginId}
        onReset={openSignIn}
      />
    );
  }

  return (
    <WelcomeCard
      title={t('auth.forgotPassword')}
      subtitle={t('auth.forgotSubtitle')}>
      <WhenLoaded source={channelQuery}>{renderStep}</WhenLoaded>
      <Button
        kind="plain"
        label={t('auth.backToSignIn')}
        onPress={openSignIn}
      />
    </WelcomeCard>
  );
}
