import {scriptRuns} from '@pumpsetu/domain';
import {mapValues} from 'lodash-es';
import {Children, type ReactElement, type ReactNode} from 'react';
import {Platform, StyleSheet, Text, type TextProps} from 'react-native';
import {
  Colors,
  fontFamily,
  FontSize,
  LINE_HEIGHT,
  PICKS_FONT_BY_LETTER,
} from '../../../theme';

interface AppTextProps extends TextProps {
  size?: keyof typeof FontSize;
  bold?: boolean;
  soft?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

function inOwnFonts(child: ReactNode, bold: boolean): ReactNode {
  if (typeof child !== 'string') {
    return child;
  }
  return scriptRuns(child).map(({script, text}, index) =>
    script === 'latin' ? (
      text
    ) : (
      <Text key={index} style={{fontFamily: fontFamily(script, bold)}}>
        {text}
      </Text>
    ),
  );
}

export function AppText({
  size = 'md',
  bold = false,
  soft,
  color,
  align,
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      {...rest}
      style={[
        styles.text,
        sizeStyles[size],
        bold ? styles.bold : styles.regular,
        soft && styles.soft,
        color ? {color} : null,
        align && styles[align],
        style,
      ]}>
      {PICKS_FONT_BY_LETTER
        ? children
        : Children.map(children, child => inOwnFonts(child, bold))}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(
  mapValues(FontSize, fontSize => ({
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
  })),
);

const styles = StyleSheet.create({
  // Without `maxWidth`, a browser does not wrap text inside a wrapping row.
  text: {...Platform.select({web: {maxWidth: '100%'}}), color: Colors.text},
  regular: {fontFamily: fontFamily('latin')},
  bold: {fontFamily: fontFamily('latin', true)},
  soft: {color: Colors.textSoft},
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
