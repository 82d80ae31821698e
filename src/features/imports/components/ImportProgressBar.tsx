import type {ImportKind} from '@pumpsetu/domain';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {importsApi} from '../../../services/api/endpoints/imports.api';
import {AppText, Column, Panel, Row} from '../../../shared';
import {Colors, Radius, Spacing} from '../../../theme';

interface ImportProgressBarProps {
  kind: ImportKind;
  uploadFraction: number;
}

const POLL_INTERVAL_MS = 1000;

export function ImportProgressBar({
  kind,
  uploadFraction,
}: ImportProgressBarProps): ReactElement {
  const {t} = useTranslator();
  const {data} = useQuery({
    queryKey: ['import-progress', kind],
    queryFn: () => importsApi.getProgress({params: {kind}}),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const stage =
    data?.progress?.stage ?? (uploadFraction < 1 ? 'uploading' : 'reading');
  const label = t(`imports.stage_${stage}`);
  // The row count is unknown until the file has been read.
  const percent =
    stage === 'reading'
      ? undefined
      : Math.round((data?.progress?.fraction ?? uploadFraction) * 100);

  return (
    <Panel>
      <Row gap="md">
        <ActivityIndicator aria-hidden color={Colors.primary} />
        <Column grow>
          <AppText bold>{label}</AppText>
        </Column>
        {percent !== undefined && <AppText soft>{`${percent}%`}</AppText>}
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent ?? 0}%`}]} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: Radius.round,
    backgroundColor: Colors.line,
    overflow: 'hidden',
  },
  fill: {height: Spacing.sm, backgroundColor: Colors.primary},
});
