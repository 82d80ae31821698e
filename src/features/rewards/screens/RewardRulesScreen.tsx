import {formatCount} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {usePages} from '../../../services/api';
import {rewardRulesApi} from '../../../services/api/endpoints/rewards.api';
import {Badge, Button, RecordList, Screen, useRouter} from '../../../shared';
import {RuleCard} from '../components/RuleCard';

export function RewardRulesScreen(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const rules = usePages(rewardRulesApi.list, {query: {}});
  const addAction = {
    label: t('rewards.addRule'),
    onPress: (): void => router.openScreen('RewardRuleForm'),
  };

  return (
    <Screen
      title={t('nav.RewardRules')}
      layout="list"
      actions={<Button kind="plain" icon="add" {...addAction} />}>
      <RecordList
        rows={rules}
        keyOf={rule => rule.id}
        onOpen={({id}) => router.openScreen('RewardRuleForm', {id})}
        card={(rule, open) => <RuleCard rule={rule} onPress={open} />}
        columns={[
          {
            title: t('rewards.event'),
            cell: rule => t(`rewards.reason.${rule.event}`),
            bold: true,
          },
          {
            title: t('rewards.role'),
            cell: rule => t(`common.role.${rule.role}`),
          },
          {
            title: t('rewards.category'),
            cell: rule => rule.modelCategory ?? t('rewards.anyCategory'),
          },
          {
            title: t('common.status'),
            cell: ({active}) => (
              <Badge
                tone={active ? 'green' : 'gray'}
                label={t(active ? 'common.active' : 'common.inactive')}
              />
            ),
          },
          {
            title: t('rewards.points'),
            cell: rule => formatCount(rule.points),
            align: 'right',
            bold: true,
          },
        ]}
        empty={{
          icon: 'options-outline',
          title: t('rewards.noRules'),
          hint: t('rewards.noRulesHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}
