import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import type {QueuedItem} from '../../../services/outbox';
import {Badge, Callout, dotted, SummaryCard} from '../../../shared';

interface QueuedCardProps {
  item: QueuedItem;
  subtitle: string;
  onPress?(): void;
  children?: ReactNode;
}

/** A queued item, with its error if it was rejected. */
export function QueuedCard({
  item: {kind, body, rejection},
  subtitle,
  onPress,
  children,
}: QueuedCardProps): ReactElement {
  const {t, problemText} = useTranslator();
  const tone = rejection ? 'red' : 'amber';

  return (
    <SummaryCard
      icon={rejection ? 'close-circle-outline' : 'time-outline'}
      tone={tone}
      title={dotted(t(`sync.kind.${kind}`), body.serial)}
      subtitle={subtitle}
      trailing={
        <Badge
          tone={tone}
          label={t(rejection ? 'sync.rejected' : 'sync.pending')}
        />
      }
      onPress={onPress}>
      {rejection && (
        <Callout
          tone="red"
          icon="alert-circle"
          message={problemText(rejection)}
        />
      )}
      {children}
    </SummaryCard>
  );
}
