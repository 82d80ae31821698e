import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslator} from '../../../i18n';
import {addPageUnloadPrompt} from '../../utils/browserPage';
import {askFirst} from '../ui/Dialog';

export function useAskToDiscard(): () => Promise<boolean> {
  const {t} = useTranslator();
  return () =>
    askFirst({
      icon: 'trash-outline',
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      yes: t('common.discard'),
      no: t('common.keepEditing'),
    });
}

/** Asks before a screen with unsaved data is left. `confirmLeaving` replaces the default dialog. */
export function useDiscardGuard(
  unsaved: boolean,
  confirmLeaving?: () => Promise<boolean>,
): void {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();

  usePreventRemove(unsaved, async ({data}) => {
    if (await (confirmLeaving ?? askToDiscard)()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (unsaved ? addPageUnloadPrompt() : undefined), [unsaved]);
}
