import {Credentials, type Language} from '@pumpsetu/domain';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {setLanguage, signIn, useSession} from '../../../services/session';
import {
  AppText,
  Button,
  ErrorCallout,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../shared';
import type {SignedOutParams} from '../auth.types';
import {LanguageSwitch} from '../components/LanguageSwitch';
import {WelcomeCard} from '../components/WelcomeCard';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignIn'>): ReactElement {
  const {t} = useTranslator();
  const endedBy = useSession(session => session.endedBy);
  const [picked, setPicked] = useState<Language>();
  const form = useSchemaForm(Credentials, {
    defaults: {loginId: '', password: ''},
    onSubmit: credentials => signIn(credentials, picked),
  });

  function selectLanguage(language: Language): void {
    setPicked(language);
    setLanguage(language);
  }

  function openForgotPassword(): void {
    const loginId = form.getValues('loginId');
    navigation.navigate('ForgotPassword', loginId ? {loginId} : undefined);
  }

  return (
    <WelcomeCard title={t('common.appName')} subtitle={t('auth.tagline')}>
      <LanguageSwitch onChange={selectLanguage} />
      {!form.dirty && <ErrorCallout error={endedBy} />}
      <TextField
        form={form}
        name="loginId"
        kind="login"
        label={t('auth.loginId')}
      />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t('auth.password')}
        submits
      />
      <SubmitButton form={form} submitLabel={t('auth.signIn')} />
      <Button
        kind="plain"
        label={t('auth.forgotPassword')}
        onPress={openForgotPassword}
      />
      <AppText size="sm" soft align="center">
        {t('auth.noLogin')}
      </AppText>
    </WelcomeCard>
  );
}
