import {
  dayInIndia,
  LANGUAGE_NAMES,
  type Credentials,
  type User,
} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {
  Button,
  Fact,
  Screen,
  SummaryCard,
  useRouter,
  WhenLoaded,
} from '../../../shared';
import {ActivationButton} from '../components/ActivationButton';
import {CredentialsSheet} from '../components/CredentialsSheet';
import {IssuedCredentials} from '../components/IssuedCredentials';
import {UserBadge} from '../components/UserBadge';
import {UserRecordLinks} from '../components/UserRecordLinks';
import {ROLE_ICONS} from '../users.utils';

interface UserFactsProps {
  user: User;
}

function UserFacts({user}: UserFactsProps): ReactElement {
  const {t, dayText} = useTranslator();
  return (
    <SummaryCard
      {...ROLE_ICONS[user.role]}
      title={user.name}
      subtitle={t(`common.role.${user.role}`)}
      trailing={<UserBadge user={user} />}>
      <Fact label={t('auth.loginId')} value={user.loginId} />
      <Fact label={t('common.mobile')} value={user.mobile} />
      <Fact label={t('common.branch')} value={user.branchName} />
      <Fact label={t('common.role.dealer')} value={user.dealerName} />
      <Fact
        label={t('profile.language')}
        value={LANGUAGE_NAMES[user.language]}
      />
      <Fact label={t('common.email')} value={user.email} />
      <Fact label={t('common.gstin')} value={user.gstin} />
      <Fact label={t('common.address')} value={user.address} />
      <Fact
        label={t('users.addedOn')}
        value={dayText(dayInIndia(user.createdAt))}
      />
    </SummaryCard>
  );
}

export function UserScreen({id}: ScreenParams['User']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const userQuery = useRecord(usersApi.get, {params: {id}});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [issuedCredentials, setIssuedCredentials] = useState<
    Credentials & {name: string}
  >();

  if (issuedCredentials) {
    return (
      <IssuedCredentials
        {...issuedCredentials}
        title={t('users.passwordSaved')}
        onDone={() => setIssuedCredentials(undefined)}
      />
    );
  }
  return (
    <Screen
      refreshable
      title={t('users.user')}
      layout="form"
      actions={
        userQuery.data && (
          <Button
            kind="plain"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => router.openScreen('UserForm', {id})}
          />
        )
      }>
      <WhenLoaded source={userQuery}>
        {user => (
          <>
            <UserFacts user={user} />
            {user.active && (
              <Button
                kind="outline"
                icon="key-outline"
                label={t(
                  user.loginId ? 'users.resetPassword' : 'users.issueLogin',
                )}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
            <UserRecordLinks user={user} />
            <ActivationButton user={user} />
            {isSheetOpen && (
              <CredentialsSheet
                user={user}
                onIssued={credentials =>
                  setIssuedCredentials({...credentials, name: user.name})
                }
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
