import {scriptRuns} from '@pumpsetu/domain';
import {Children, type ReactElement, type ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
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
  const look = {
    fontFamily: fontFamily('latin', bold),
    fontSize: FontSize[size],
    lineHeight: Math.round(FontSize[size] * LINE_HEIGHT),
    color: color ?? (soft ? Colors.textSoft : Colors.text),
    textAlign: align,
  };
  return (
    <Text {...rest} style={[look, style]}>
      {PICKS_FONT_BY_LETTER
        ? children
        : Children.map(children, child => inOwnFonts(child, bold))}
    </Text>
  );
}
