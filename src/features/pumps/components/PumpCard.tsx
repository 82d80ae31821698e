import type {Pump} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {Nameplate, SummaryCard} from '../../../shared';
import {PumpBadge} from './PumpBadge';

interface PumpCardProps {
  pump: Pump;
  children?: ReactNode;
}

/** What to hold against the pump's nameplate: model, serial, HP, stage and phase. */
export function PumpCard({pump, children}: PumpCardProps): ReactElement {
  return (
    <SummaryCard
      icon="water-outline"
      tone="blue"
      title={pump.model.name}
      subtitle={pump.serial}
      trailing={<PumpBadge pump={pump} />}>
      <Nameplate model={pump.model} />
      {children}
    </SummaryCard>
  );
}
