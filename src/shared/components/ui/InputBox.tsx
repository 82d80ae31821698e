import {scriptRuns} from '@pumpsetu/domain';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {
  Colors,
  fontFamily,
  FontSize,
  Radius,
  Size,
  Spacing,
  Tones,
} from '../../../theme';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function InputBox({
  invalid,
  before,
  after,
  onBlur,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // The Hindi and Gujarati fonts hold Latin letters too.
  const indic = scriptRuns(input.value || input.placeholder || '').find(
    run => run.script !== 'latin',
  );
  return (
    <View
      style={[
        boxStyles.box,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
        Boolean(after) && styles.withButton,
      ]}>
      {before}
      <TextInput
        placeholderTextColor={Colors.textSoft}
        {...input}
        aria-invalid={invalid}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {fontFamily: fontFamily(indic?.script ?? 'latin')},
          style,
        ]}
      />
      {after}
    </View>
  );
}

/** The frame of every field, typed or picked. */
export const boxStyles = StyleSheet.create({
  box: {
    minHeight: Size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.outline,
    borderRadius: Radius.control,
  },
  focused: {
    borderColor: Colors.text,
    outlineColor: Colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: Tones.red.ink, outlineColor: Tones.red.ink},
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.control - 2,
    paddingHorizontal: 0,
    paddingVertical: Spacing.sm,
    fontSize: FontSize.md,
    color: Colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 76,
    paddingVertical: Spacing.md,
    textAlignVertical: 'top',
  },
  withButton: {paddingRight: 0},
});
