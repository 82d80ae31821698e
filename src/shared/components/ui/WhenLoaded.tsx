import {AppError} from '@pumpsetu/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Colors, Radius, Spacing} from '../../../theme';
import type {Loading} from '../../loading.types';
import {Column, Row} from '../layout/Flex';
import {BlankState} from './BlankState';
import {Callout} from './Callout';
import {Panel} from './Panel';

interface PlaceholderProps {
  rows?: number;
}

export function Placeholder({rows = 4}: PlaceholderProps): ReactElement {
  const {t} = useTranslator();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.rows}>
      {Array.from({length: rows}, (_, row) => (
        <Panel key={row}>
          <Row gap="md">
            <View style={[styles.block, styles.icon]} />
            <Column grow gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Panel>
      ))}
    </View>
  );
}

interface SourceProps {
  source: Loading<unknown>;
}

/** What stands in for data that is not here: a skeleton, or the error with Retry. */
export function NotLoaded({
  source: {error, reload},
}: SourceProps): ReactElement {
  const {t, errorText} = useTranslator();
  if (!error) {
    return <Placeholder />;
  }
  const offline =
    error instanceof AppError && error.code === 'connection_needed';
  return (
    <BlankState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'amber' : 'red'}
      title={errorText(error)}
      action={{kind: 'outline', label: t('common.retry'), onPress: reload}}
    />
  );
}

/** Says how old the data is when it could not be refreshed. */
export function StaleNotice({
  source: {data, error, updatedAt, reload},
}: SourceProps): ReactElement | null {
  const {t, timeText} = useTranslator();
  return error && data !== undefined ? (
    <Callout
      tone="gray"
      icon="time-outline"
      message={t('common.lastUpdated', {
        time: timeText(new Date(updatedAt).toISOString()),
      })}
      action={{label: t('common.retry'), onPress: reload}}
    />
  ) : null;
}

interface WhenLoadedProps<Data> {
  source: Loading<Data>;
  children(data: Data): ReactNode;
}

export function WhenLoaded<Data>({
  source,
  children,
}: WhenLoadedProps<Data>): ReactElement {
  return source.data === undefined ? (
    <NotLoaded source={source} />
  ) : (
    <>
      <StaleNotice source={source} />
      {children(source.data)}
    </>
  );
}

const styles = StyleSheet.create({
  rows: {gap: Spacing.sm},
  block: {backgroundColor: Colors.sunken, borderRadius: Radius.control},
  icon: {width: 40, height: 40},
  title: {width: '60%', height: 14},
  subtitle: {width: '40%', height: 12},
});
