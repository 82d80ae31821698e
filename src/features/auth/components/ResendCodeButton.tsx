import {RESET_CODE} from '@pumpsetu/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {recoveryApi} from '../../../services/api/endpoints/auth.api';
import {AppText, Button, showToast, useAction} from '../../../shared';

interface ResendCodeButtonProps {
  loginId: string;
}

/** Shows a countdown while the server would ignore another request. */
export function ResendCodeButton({
  loginId,
}: ResendCodeButtonProps): ReactElement {
  const {t} = useTranslator();
  // Timestamps, because timers are suspended while the user reads the SMS in another app.
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  const remainingSeconds = RESET_CODE.resendIntervalSeconds - elapsedSeconds;
  const resendCode = useAction(async () => {
    await recoveryApi.sendCode({body: {loginId}});
    setSentAtMs(Date.now());
    showToast(t('auth.codeResent'));
  });

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return remainingSeconds > 0 ? (
    <AppText size="sm" soft align="center">
      {t('auth.resendCountdown', {seconds: remainingSeconds})}
    </AppText>
  ) : (
    <Button
      kind="outline"
      label={t('auth.resendCode')}
      busy={resendCode.busy}
      onPress={resendCode.run}
    />
  );
}
