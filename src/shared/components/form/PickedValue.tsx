import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Column} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {boxStyles} from '../ui/InputBox';
import {Tappable} from '../ui/Tappable';

interface PickedValueProps {
  label: string;
  text: string | undefined;
  icon?: IconName;
  invalid?: boolean;
  onPress(): void;
}

/** The box of a field that opens a picker. */
export function PickedValue({
  label,
  text,
  icon = 'chevron-down',
  invalid,
  onPress,
}: PickedValueProps): ReactElement {
  const {t} = useTranslator();
  const shown = text || t('common.choose');
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[boxStyles.box, invalid && boxStyles.invalid]}>
      <Column grow>
        <AppText soft={!text}>{shown}</AppText>
      </Column>
      <Icon name={icon} />
    </Tappable>
  );
}
