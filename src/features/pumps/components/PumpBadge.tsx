import {stockKeeperOf, type Pump, type Whereabouts} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {Badge} from '../../../shared';
import type {Tone} from '../../../theme';

const TONES: Record<Whereabouts, Tone> = {
  at_factory: 'gray',
  dispatched: 'amber',
  with_dealer: 'blue',
  sold: 'violet',
  registered: 'green',
};

interface PumpBadgeProps {
  pump: Pump;
}

/** Where a pump is, as this user would say it. */
export function PumpBadge({pump}: PumpBadgeProps): ReactElement {
  const {t} = useWording();
  const keeper = stockKeeperOf(useProfile());
  const {whereabouts} = pump;

  if (pump.replacedBy) {
    return <Badge tone="gray" label={t('pumps.replaced')} />;
  }
  const inOwnStock =
    keeper !== null &&
    keeper === pump.dealerId &&
    (whereabouts === 'dispatched' || whereabouts === 'with_dealer');
  return (
    <Badge
      tone={TONES[whereabouts]}
      label={t(
        inOwnStock ? `pumps.own.${whereabouts}` : `pumps.at.${whereabouts}`,
      )}
    />
  );
}
