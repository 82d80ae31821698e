import {ROLES} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {usersApi} from '../../../services/api/endpoints/users.api';
import {
  Button,
  Chip,
  ChipChoice,
  ChipStrip,
  dotted,
  RecordList,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import {OpenImportButton} from '../../imports';
import {UserBadge} from '../components/UserBadge';
import {parseRole, ROLE_ICONS} from '../users.utils';

export function UsersScreen(params: ScreenParams['Users']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const role = parseRole(params.role);
  const isDeactivatedOnly = params.active === 'false';
  const users = usePages(usersApi.list, {
    query: {q: search.q, role, active: isDeactivatedOnly ? false : undefined},
  });
  const addAction = {
    label: t('users.add'),
    onPress: (): void => router.openScreen('UserForm', {role}),
  };

  return (
    <Screen
      title={t('nav.Users')}
      layout="list"
      actions={
        <>
          <OpenImportButton kind="users" />
          <Button kind="plain" icon="add" {...addAction} />
        </>
      }>
      <RecordList
        rows={users}
        keyOf={user => user.id}
        onOpen={({id}) => router.openScreen('User', {id})}
        controls={
          <>
            <SearchBox search={search} placeholder={t('users.search')} />
            <ChipStrip>
              <ChipChoice
                label={t('users.role')}
                value={role}
                options={[
                  {value: undefined, label: t('common.all')},
                  ...ROLES.map(value => ({
                    value,
                    label: t(`common.role.${value}`),
                  })),
                ]}
                onChange={value => router.setParams({role: value})}
              />
              <Chip
                role="checkbox"
                label={t('users.deactivated')}
                chosen={isDeactivatedOnly}
                onPress={() =>
                  router.setParams({
                    active: isDeactivatedOnly ? undefined : 'false',
                  })
                }
              />
            </ChipStrip>
          </>
        }
        card={(user, open) => (
          <SummaryCard
            {...ROLE_ICONS[user.role]}
            title={user.name}
            subtitle={dotted(
              t(`common.role.${user.role}`),
              user.branchName,
              user.mobile,
            )}
            trailing={
              (!user.active || !user.loginId) && <UserBadge user={user} />
            }
            onPress={open}
          />
        )}
        columns={[
          {
            title: t('common.name'),
            cell: user => user.name,
            bold: true,
            flex: 2,
          },
          {title: t('users.role'), cell: user => t(`common.role.${user.role}`)},
          {title: t('auth.loginId'), cell: user => user.loginId},
          {title: t('common.mobile'), cell: user => user.mobile},
          {title: t('common.branch'), cell: user => user.branchName},
          {title: t('common.status'), cell: user => <UserBadge user={user} />},
        ]}
        filtered={search.q !== '' || isDeactivatedOnly}
        empty={{
          icon: 'people-outline',
          title: t('users.none'),
          hint: t('users.noneHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
