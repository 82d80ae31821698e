import type {ReactElement} from 'react';
import {Column, Row} from '../layout/Flex';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface SectionTitleProps {
  title: string;
  action?: ButtonProps;
}

export function SectionTitle({title, action}: SectionTitleProps): ReactElement {
  return (
    <Row>
      <Column grow>
        <AppText role="heading" aria-level={2} size="lg" bold>
          {title}
        </AppText>
      </Column>
      {action && <Button kind="plain" {...action} />}
    </Row>
  );
}
