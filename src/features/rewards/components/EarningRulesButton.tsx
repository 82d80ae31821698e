import type {RewardRule} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, IconButton, Sheet} from '../../../shared';
import {RuleCard} from './RuleCard';

interface EarningRulesButtonProps {
  rules: RewardRule[];
}

/** Opens the active rules of a partner's role. */
export function EarningRulesButton({
  rules,
}: EarningRulesButtonProps): ReactElement {
  const {t} = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('rewards.howToEarn')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('rewards.howToEarn')} onClose={() => setOpen(false)}>
          <AppText soft>
            {t(rules.length > 0 ? 'rewards.categoryHint' : 'rewards.noRules')}
          </AppText>
          {rules.map(rule => (
            <RuleCard key={rule.id} rule={rule} />
          ))}
        </Sheet>
      )}
    </>
  );
}
