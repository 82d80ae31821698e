import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Platform, type TextInputProps} from 'react-native';
import {useTranslator} from '../../../i18n';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {InputBox} from '../ui/InputBox';
import {Labelled} from './Labelled';
import {useField, type FieldProps} from './useField';

const RUPEE_SIGN = '₹';
const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false} as const;

const KEYBOARDS = {
  text: {},
  paragraph: {multiline: true},
  article: {multiline: true, style: {minHeight: 160}},
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  codeList: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    multiline: true,
    style: {maxHeight: 160},
  },
  phone: {inputMode: 'tel'},
  email: {...AS_TYPED, inputMode: 'email'},
  whole: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  rupees: {inputMode: 'decimal'},
  verbatim: AS_TYPED,
  oneTimeCode: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  login: {...AS_TYPED, autoComplete: 'username'},
  password: {...AS_TYPED, autoComplete: 'current-password'},
  newPassword: {...AS_TYPED, autoComplete: 'new-password'},
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Input extends FieldValues> extends FieldProps<Input> {
  kind?: keyof typeof KEYBOARDS;
  placeholder?: string;
  autoFocus?: boolean;
  /** The phone's return key sends the form, as Enter always does in a browser. */
  submits?: boolean;
}

export function TextField<Input extends FieldValues>({
  form,
  name,
  kind = 'text',
  placeholder,
  autoFocus,
  submits,
  ...labels
}: TextFieldProps<Input>): ReactElement {
  const {t} = useTranslator();
  const {field, error} = useField(form, name);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  return (
    <Labelled {...labels} error={error}>
      <InputBox
        autoComplete="off"
        {...KEYBOARDS[kind]}
        ref={field.ref}
        aria-label={labels.label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={
          submits || Platform.OS === 'web' ? () => form.submit() : undefined
        }
        enterKeyHint={submits ? 'go' : undefined}
        placeholder={placeholder}
        autoFocus={autoFocus}
        invalid={Boolean(error)}
        secureTextEntry={secret && !revealed}
        before={kind === 'rupees' && <AppText soft>{RUPEE_SIGN}</AppText>}
        after={
          secret && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                revealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
    </Labelled>
  );
}
