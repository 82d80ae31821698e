import {dayInIndia, type Flag} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Badge, dotted, SummaryCard} from '../../../shared';

interface FlagCardProps {
  flag: Flag;
  selected?: boolean;
  onPress?(): void;
}

export function FlagCard({
  flag,
  selected,
  onPress,
}: FlagCardProps): ReactElement {
  const {t, dayText} = useTranslator();
  return (
    <SummaryCard
      title={flag.serial}
      subtitle={dotted(flag.enteredByName, dayText(dayInIndia(flag.createdAt)))}
      trailing={
        <Badge tone="amber" label={t(`sync.kind.${flag.recordKind}`)} />
      }
      selected={selected}
      onPress={onPress}>
      <AppText size="sm">{t(`flags.reason.${flag.reason}`)}</AppText>
    </SummaryCard>
  );
}
