import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {create} from 'zustand';
import {useTranslator} from '../../../i18n';
import {Colors, Radius, Shadow, Spacing, type Tone} from '../../../theme';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {Row} from '../layout/Flex';
import {AppText} from './AppText';
import {Button} from './Button';
import {DialogLayer} from './DialogLayer';
import {TintedIcon, type IconName} from './Icon';

interface Question {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  yes: string;
  no?: string;
}

const useQuestion = create<{
  open?: Question & {resolve(agreed: boolean): void};
}>(() => ({}));

function answer(agreed: boolean): void {
  useQuestion.getState().open?.resolve(agreed);
  useQuestion.setState({open: undefined});
}

/** Closes the open dialog, if any, resolving it to false. */
export function dismissDialog(): void {
  answer(false);
}

/** Asks before something that cannot be undone. */
export function askFirst(question: Question): Promise<boolean> {
  answer(false);
  return new Promise(resolve =>
    useQuestion.setState({open: {...question, resolve}}),
  );
}

export function DialogHost(): ReactElement | null {
  const {t} = useTranslator();
  const hasLargeText = useHasLargeText();
  const {open} = useQuestion();
  if (!open) {
    return null;
  }
  return (
    <DialogLayer label={open.title} onRequestClose={() => answer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrim}>
        <View style={styles.dialog}>
          <TintedIcon
            name={open.icon}
            tone={open.tone ?? 'amber'}
            size={56}
            round
          />
          <AppText role="heading" aria-level={2} size="lg" bold align="center">
            {open.title}
          </AppText>
          <AppText soft align="center">
            {open.message}
          </AppText>
          <Row gap="md" wrap={hasLargeText} style={styles.buttons}>
            <Button grow label={open.yes} onPress={() => answer(true)} />
            <Button
              grow
              kind="outline"
              label={open.no ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </Row>
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.lg,
    backgroundColor: Colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    gap: Spacing.sm,
    padding: Spacing.xl,
    backgroundColor: Colors.surface,
    borderRadius: Radius.card,
    ...Shadow.large,
  },
  // Yes comes first for the keyboard and last for the eye.
  buttons: {
    flexDirection: 'row-reverse',
    alignSelf: 'stretch',
    alignItems: 'stretch',
    marginTop: Spacing.md,
  },
});
