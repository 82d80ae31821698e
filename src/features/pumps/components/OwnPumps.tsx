import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  Button,
  Column,
  ErrorCallout,
  Placeholder,
  SummaryCard,
  useRouter,
} from '../../../shared';
import {PendingCards} from '../../sync';
import {useOwnPumps} from '../hooks/useOwnPumps';
import {OwnPumpCard} from './OwnPumpCard';

// In a shorter window, a third card would push the tiles out of view.
const MIN_HEIGHT_FOR_THREE_CARDS = 720;

/** The customer's first pumps for Home, each with its complaint button or repair status. */
export function OwnPumps(): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const {height} = useWindowDimensions();
  const maxCardCount = height < MIN_HEIGHT_FOR_THREE_CARDS ? 2 : 3;
  const {pumps, findOpenComplaint, emptyState} = useOwnPumps();

  if (!pumps.data) {
    return pumps.error ? (
      <ErrorCallout error={pumps.error} onRetry={pumps.reload} />
    ) : (
      <Placeholder rows={1} />
    );
  }
  const isCompact = pumps.data.length > 1;
  return (
    <Column gap="sm">
      <PendingCards kinds={['warranty']} />
      {pumps.data.length === 0 && emptyState && (
        <SummaryCard
          icon={emptyState.icon}
          tone={emptyState.tone}
          title={emptyState.title}
          subtitle={emptyState.hint}>
          {emptyState.action && <Button {...emptyState.action} />}
        </SummaryCard>
      )}
      {pumps.data.slice(0, maxCardCount).map(pump => (
        <OwnPumpCard
          key={pump.serial}
          pump={pump}
          openComplaint={findOpenComplaint(pump.serial)}
          isCompact={isCompact}
        />
      ))}
      {pumps.data.length > maxCardCount && (
        <Button
          kind="plain"
          label={t('pumps.seeAll')}
          onPress={() => router.openScreen('MyProducts')}
        />
      )}
    </Column>
  );
}
