import {
  dayInIndia,
  getSchemeStatus,
  type Scheme,
  type SchemeStatus,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {schemesApi} from '../../../services/api/endpoints/rewards.api';
import {
  AppText,
  Badge,
  Button,
  dotted,
  RecordList,
  Screen,
  SearchBox,
  SummaryCard,
  useRouter,
  useSearch,
} from '../../../shared';
import type {Tone} from '../../../theme';
import {formatSchemeBonus, REASON_ICONS} from '../rewards.utils';

const STATUS_TONES: Record<SchemeStatus, Tone> = {
  upcoming: 'blue',
  running: 'green',
  ended: 'gray',
  inactive: 'gray',
};

export function SchemesScreen(): ReactElement {
  const {t, dayText} = useTranslator();
  const router = useRouter();
  const search = useSearch();
  const schemes = usePages(schemesApi.list, {query: {q: search.q}});
  const addAction = {
    label: t('rewards.addScheme'),
    onPress: (): void => router.openScreen('SchemeForm'),
  };

  function formatPeriod({startDate, endDate}: Scheme): string {
    return `${dayText(startDate)} – ${dayText(endDate)}`;
  }

  function formatRole({role}: Scheme): string {
    return t(role ? `common.role.${role}` : 'rewards.dealersAndMechanics');
  }

  function renderStatus(scheme: Scheme): ReactElement {
    const status = getSchemeStatus(scheme, dayInIndia(new Date()));
    return (
      <Badge
        tone={STATUS_TONES[status]}
        label={t(`rewards.scheme.${status}`)}
      />
    );
  }

  return (
    <Screen
      title={t('nav.Schemes')}
      layout="list"
      actions={<Button kind="plain" icon="add" {...addAction} />}>
      <RecordList
        rows={schemes}
        keyOf={scheme => scheme.id}
        onOpen={({id}) => router.openScreen('SchemeForm', {id})}
        controls={
          <SearchBox search={search} placeholder={t('rewards.schemeName')} />
        }
        card={(scheme, open) => (
          <SummaryCard
            {...REASON_ICONS.scheme}
            title={scheme.name}
            subtitle={formatPeriod(scheme)}
            trailing={renderStatus(scheme)}
            onPress={open}>
            <AppText size="sm">
              {dotted(formatSchemeBonus(t, scheme), formatRole(scheme))}
            </AppText>
          </SummaryCard>
        )}
        columns={[
          {
            title: t('rewards.schemeName'),
            cell: scheme => scheme.name,
            bold: true,
            flex: 2,
          },
          {
            title: t('rewards.bonusPoints'),
            cell: scheme => formatSchemeBonus(t, scheme),
            flex: 3,
          },
          {title: t('rewards.role'), cell: formatRole, flex: 2},
          {title: t('rewards.period'), cell: formatPeriod, flex: 2},
          {title: t('common.status'), cell: renderStatus},
        ]}
        filtered={search.q !== ''}
        empty={{
          icon: 'gift-outline',
          title: t('rewards.noSchemes'),
          hint: t('rewards.noSchemesHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
