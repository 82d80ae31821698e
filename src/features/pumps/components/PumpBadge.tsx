import {type Pump, type Whereabouts} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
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

/** The `whereabouts` of `pump`, with separate labels for a dealer's own stock. */
export function PumpBadge({pump}: PumpBadgeProps): ReactElement {
  const {t} = useTranslator();
  const {id: userId} = useProfile();
  const {whereabouts} = pump;

  if (pump.replacedBy) {
    return <Badge tone="gray" label={t('pumps.replaced')} />;
  }
  const inOwnStock =
    pump.dealerId === userId &&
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
