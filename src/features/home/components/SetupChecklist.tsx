import {SETUP_STEPS, type SetupStep} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {useRecord} from '../../../services/api';
import {homeApi} from '../../../services/api/endpoints/home.api';
import {
  AppText,
  Column,
  SectionTitle,
  SummaryCard,
  useRouter,
  useIsWide,
  type Router,
  type IconName,
} from '../../../shared';
import {CardGrid} from './CardGrid';

const MAX_STEPS_ON_PHONE = 2;

const STEP_LINKS: Record<
  SetupStep,
  {icon: IconName; openScreen(router: Router): void}
> = {
  company: {
    icon: 'business-outline',
    openScreen: router => router.openScreen('Settings'),
  },
  dealers: {
    icon: 'storefront-outline',
    openScreen: router => router.openScreen('Users', {role: 'dealer'}),
  },
  stations: {
    icon: 'construct-outline',
    openScreen: router => router.openScreen('Users', {role: 'ss'}),
  },
  models: {
    icon: 'water-outline',
    openScreen: router => router.openScreen('Imports', {kind: 'models'}),
  },
  parts: {
    icon: 'cog-outline',
    openScreen: router => router.openScreen('Imports', {kind: 'parts'}),
  },
  serials: {
    icon: 'barcode-outline',
    openScreen: router => router.openScreen('Imports', {kind: 'serials'}),
  },
  rewardRules: {
    icon: 'ribbon-outline',
    openScreen: router => router.openScreen('RewardRules'),
  },
  amcPlans: {
    icon: 'pricetags-outline',
    openScreen: router => router.openScreen('AmcPlans'),
  },
};

/** Links to the pending set-up steps. Renders nothing once all are complete. */
export function SetupChecklist(): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const steps = useRecord(homeApi.getSummary, {}).data?.pendingSetupSteps ?? [];
  if (steps.length === 0) {
    return null;
  }

  const visibleSteps = isWide ? steps : steps.slice(0, MAX_STEPS_ON_PHONE);
  return (
    <Column gap="sm">
      <Column>
        <SectionTitle title={t('home.setupTitle')} />
        <AppText size="sm" soft>
          {t('home.setupProgress', {
            done: SETUP_STEPS.length - steps.length,
            total: SETUP_STEPS.length,
          })}
        </AppText>
      </Column>
      <CardGrid columnCount={2}>
        {visibleSteps.map((step, index) => (
          <SummaryCard
            key={step}
            icon={STEP_LINKS[step].icon}
            tone={index === 0 ? 'red' : 'gray'}
            selected={index === 0}
            title={t(`home.setup.${step}`)}
            subtitle={t(`home.setupHint.${step}`)}
            onPress={() => STEP_LINKS[step].openScreen(router)}
          />
        ))}
      </CardGrid>
    </Column>
  );
}
