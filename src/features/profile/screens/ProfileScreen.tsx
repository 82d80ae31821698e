import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  changeProfileLanguage,
  signOut,
  useProfile,
} from '../../../services/session';
import {
  askFirst,
  Button,
  dotted,
  Fact,
  MenuRow,
  Screen,
  SectionTitle,
  SummaryCard,
  useAction,
} from '../../../shared';
import {LanguageSwitch} from '../../auth';
import {formatQueueSummary, usePendingItems} from '../../sync';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslator();
  const profile = useProfile();
  const queuedItems = usePendingItems();
  const leave = useAction(async () => {
    if (
      await askFirst({
        icon: 'log-out-outline',
        title: t('profile.signOutTitle'),
        message:
          queuedItems.length > 0
            ? t('profile.signOutUnsent', {count: queuedItems.length})
            : t('profile.signOutMessage'),
        yes: t('profile.signOut'),
      })
    ) {
      await signOut();
    }
  });

  return (
    <Screen title={t('nav.Profile')} layout="form">
      <SummaryCard
        icon="person-outline"
        tone="red"
        title={profile.name}
        subtitle={dotted(
          t(`common.role.${profile.role}`),
          profile.branch.name,
        )}>
        <Fact label={t('auth.loginId')} value={profile.loginId} />
        <Fact label={t('common.mobile')} value={profile.mobile} />
        <Fact label={t('common.email')} value={profile.email} />
        <Fact label={t('common.gstin')} value={profile.gstin} />
        <Fact label={t('common.address')} value={profile.address} />
      </SummaryCard>
      <SectionTitle title={t('profile.language')} />
      <LanguageSwitch onChange={changeProfileLanguage} />
      <MenuRow to="Sync" subtitle={formatQueueSummary(queuedItems, t)} />
      <MenuRow to="ChangePassword" />
      <MenuRow to="Help" />
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={leave.run}
      />
    </Screen>
  );
}
