import {lazy, Suspense, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslator} from '../i18n';
import {useSession} from '../services/session';
import {Colors} from '../theme';
import {SignedOutNavigator} from './navigation/SignedOutNavigator';

// A browser shows the sign-in screen before it fetches the rest of the app.
const SignedInApp = lazy(async () => ({
  default: (await import('./SignedInApp')).SignedInApp,
}));

export function SessionGate(): ReactElement {
  const {t} = useTranslator();
  const {ready, profile} = useSession();
  const waiting = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={Colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );

  if (!ready) {
    return waiting;
  }
  return profile ? (
    <Suspense fallback={waiting}>
      <SignedInApp key={profile.id} profile={profile} />
    </Suspense>
  ) : (
    <SignedOutNavigator />
  );
}
