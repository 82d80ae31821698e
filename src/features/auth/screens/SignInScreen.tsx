import {Credentials, type Language} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {setLanguage, signIn, useSession} from '../../../services/session';
import {
  AppText,
  ErrorCallout,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../shared';
import {LanguageSwitch} from '../components/LanguageSwitch';
import {WelcomeCard} from '../components/WelcomeCard';

export function SignInScreen(): ReactElement {
  const {t} = useWording();
  const endedBy = useSession(session => session.endedBy);
  const [picked, setPicked] = useState<Language>();
  const form = useSchemaForm(Credentials, {
    defaults: {loginId: '', password: ''},
    onSubmit: credentials => signIn(credentials, picked),
  });

  function pick(language: Language): void {
    setPicked(language);
    setLanguage(language);
  }

  return (
    <WelcomeCard title={t('common.appName')} subtitle={t('auth.tagline')}>
      <LanguageSwitch onChange={pick} />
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
      <AppText size="sm" soft align="center">
        {t('auth.noLogin')}
      </AppText>
    </WelcomeCard>
  );
}
