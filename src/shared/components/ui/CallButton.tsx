import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Tones} from '../../../theme';
import {useAction} from '../../hooks/useAction';
import {IconButton} from './IconButton';

interface CallButtonProps {
  name: string;
  number: string;
}

export function CallButton({name, number}: CallButtonProps): ReactElement {
  const {t} = useTranslator();
  const dial = useAction(() =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`),
  );
  return (
    <IconButton
      icon="call-outline"
      label={t('common.call', {name})}
      color={Tones.green.ink}
      background={Tones.green.tint}
      onPress={dial.run}
    />
  );
}
