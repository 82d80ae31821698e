import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsWide} from '../../hooks/useIsWide';
import {Button, type ButtonProps} from '../ui/Button';
import {Row} from './Flex';

interface ButtonBarProps {
  /** The last one is the main action. */
  buttons: ButtonProps[];
}

/** Footer buttons that fill a phone's width and align right on a desktop. */
export function ButtonBar({buttons}: ButtonBarProps): ReactElement {
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" wrap={isWide || hasLargeText} style={styles.bar}>
      {buttons.map((button, index) => (
        <Button
          key={index}
          kind={index === buttons.length - 1 ? 'primary' : 'outline'}
          grow={!isWide}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'flex-end', alignItems: 'stretch'},
});
