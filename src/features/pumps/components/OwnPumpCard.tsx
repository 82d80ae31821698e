import type {Pump} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {
  Button,
  Column,
  Icon,
  Panel,
  Summary,
  Tappable,
  useGo,
} from '../../../shared';
import {Colors} from '../../../theme';
import {CoverSummary} from './CoverSummary';

interface OwnPumpCardProps {
  pump: Pump;
}

export function OwnPumpCard({pump}: OwnPumpCardProps): ReactElement {
  const {t} = useWording();
  const go = useGo();
  const {serial} = pump;
  return (
    <Panel>
      <Tappable onPress={() => go.to('Pump', {serial})}>
        <Column gap="md">
          <Summary
            icon="water-outline"
            tone="blue"
            title={pump.model.name}
            subtitle={serial}
            trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
          />
          <CoverSummary pump={pump} />
        </Column>
      </Tappable>
      <Button
        icon="construct-outline"
        label={t('pumps.action.complaint')}
        onPress={() => go.to('ComplaintForm', {serial})}
      />
    </Panel>
  );
}
