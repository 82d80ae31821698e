import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import type {CameraProblem} from '../../../services/device/device.types';
import {services} from '../../../services/services';
import {Button, SummaryCard} from '../../../shared';

interface CameraProblemCardProps {
  problem: CameraProblem;
  onRetry(): void;
}

export function CameraProblemCard({
  problem,
  onRetry,
}: CameraProblemCardProps): ReactElement {
  const {t, problemText} = useTranslator();
  const {openSettings} = services().camera;
  const denied = problem === 'denied';
  const howToAllow = openSettings ? 'allowInSettings' : 'allowInBrowser';
  const cure =
    denied && openSettings
      ? {label: t('media.openSettings'), onPress: openSettings}
      : {label: t('common.retry'), onPress: onRetry};

  return (
    <SummaryCard
      icon="videocam-off-outline"
      tone={problem === 'missing' ? 'gray' : 'amber'}
      title={problemText({code: `camera_${problem}`})}
      subtitle={t(`scan.${denied ? howToAllow : 'typeInstead'}`)}>
      {problem !== 'missing' && <Button kind="outline" {...cure} />}
    </SummaryCard>
  );
}
