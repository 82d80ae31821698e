import type {ImportResult} from '@pumpsetu/domain';
import {toByteArray} from 'base64-js';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {services} from '../../../services/services';
import {
  AppText,
  Button,
  Callout,
  Fact,
  SectionTitle,
  SummaryCard,
  useAction,
} from '../../../shared';

interface IssuedLoginsProps {
  result: ImportResult;
  onSaved(): void;
}

const MAX_VISIBLE_LOGINS = 20;

export function IssuedLogins({
  result: {passwords, passwordsWorkbook},
  onSaved,
}: IssuedLoginsProps): ReactElement | null {
  const {t} = useTranslator();
  const download = useAction(async () => {
    if (passwordsWorkbook) {
      const {name, type, base64} = passwordsWorkbook;
      await services().files.deliver({name, type, bytes: toByteArray(base64)});
      onSaved();
    }
  });
  if (!passwords) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('imports.newLogins')} />
      <Callout
        tone="amber"
        icon="key-outline"
        message={t('imports.passwordsHint')}
      />
      <Button
        icon="download-outline"
        label={t('imports.downloadPasswords')}
        busy={download.busy}
        onPress={download.run}
      />
      {passwords
        .slice(0, MAX_VISIBLE_LOGINS)
        .map(({name, mobile, loginId, password}) => (
          <SummaryCard key={loginId} title={name} subtitle={mobile}>
            <Fact label={t('auth.loginId')} value={loginId} />
            <Fact label={t('auth.password')} value={password} strong />
          </SummaryCard>
        ))}
      {passwords.length > MAX_VISIBLE_LOGINS && (
        <AppText size="sm" soft align="center">
          {t('imports.restInDownload')}
        </AppText>
      )}
    </>
  );
}
