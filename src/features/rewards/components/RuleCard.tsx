import type {RewardRule} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Badge, dotted, SummaryCard} from '../../../shared';
import {REASON_ICONS} from '../rewards.utils';
import {SignedPoints} from './SignedPoints';

interface RuleCardProps {
  rule: RewardRule;
  onPress?(): void;
}

export function RuleCard({rule, onPress}: RuleCardProps): ReactElement {
  const {t} = useTranslator();
  return (
    <SummaryCard
      {...REASON_ICONS[rule.event]}
      title={t(`rewards.reason.${rule.event}`)}
      subtitle={dotted(
        t(`common.role.${rule.role}`),
        rule.modelCategory ?? t('rewards.anyCategory'),
      )}
      trailing={
        <>
          <SignedPoints points={rule.points} />
          {!rule.active && <Badge tone="gray" label={t('common.inactive')} />}
        </>
      }
      onPress={onPress}
    />
  );
}
