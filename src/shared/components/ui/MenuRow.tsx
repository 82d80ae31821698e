import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Colors} from '../../../theme';
import {
  DESTINATIONS,
  openDestination,
  outlineIcon,
  type Destination,
} from '../../navigation/destinations';
import {useRouter} from '../../navigation/useRouter';
import {Icon} from './Icon';
import {SummaryCard} from './Summary';

interface MenuRowProps {
  to: Destination;
  subtitle?: string;
  /** Overrides the default, which opens `to` without params. */
  onPress?(): void;
}

export function MenuRow({to, subtitle, onPress}: MenuRowProps): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  return (
    <SummaryCard
      title={t(`nav.${to}`)}
      subtitle={subtitle}
      icon={outlineIcon(to)}
      tone={DESTINATIONS[to].tone}
      trailing={<Icon name="chevron-forward" color={Colors.textSoft} />}
      onPress={onPress ?? (() => openDestination(router, to))}
    />
  );
}
