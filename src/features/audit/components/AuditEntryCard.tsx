import type {AuditEntry} from '@pumpsetu/domain';
import {useRecyclingState} from '@shopify/flash-list';
import {truncate} from 'lodash-es';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Badge,
  Button,
  Icon,
  Row,
  SummaryCard,
  useHasLargeText,
} from '../../../shared';
import {Colors, Spacing} from '../../../theme';
import {formatEntryTitle, listChangeRows, type ChangeRow} from '../audit.utils';

const PREVIEW_LENGTH = 120;

interface ChangeLineProps extends ChangeRow {
  maxLength: number;
}

function ChangeLine({
  label,
  before,
  after,
  maxLength,
}: ChangeLineProps): ReactElement {
  const {t} = useTranslator();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" wrap={hasLargeText} style={styles.line}>
      <AppText
        size="sm"
        soft
        style={hasLargeText ? styles.labelAbove : styles.label}>
        {label}
      </AppText>
      <Row wrap gap="xs" style={styles.values}>
        {before !== null && (
          <>
            <AppText size="sm" soft selectable style={styles.before}>
              {truncate(before, {length: maxLength})}
            </AppText>
            <Icon name="arrow-forward" size={14} color={Colors.textSoft} />
          </>
        )}
        <AppText size="sm" bold selectable style={styles.after}>
          {truncate(after ?? t('audit.removed'), {length: maxLength})}
        </AppText>
      </Row>
    </Row>
  );
}

interface AuditEntryCardProps {
  entry: AuditEntry;
}

export function AuditEntryCard({entry}: AuditEntryCardProps): ReactElement {
  const i18n = useTranslator();
  const {t, timeText} = i18n;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const maxLength = isExpanded ? Infinity : PREVIEW_LENGTH;
  const rows = listChangeRows(entry, i18n);
  const isTruncated = rows
    .flatMap(row => [row.before, row.after])
    .some(value => value !== null && value.length > maxLength);
  const actorText = t(entry.created ? 'audit.createdBy' : 'audit.changedBy', {
    name: entry.actorName,
  });

  return (
    <SummaryCard
      title={formatEntryTitle(entry, i18n)}
      subtitle={`${actorText}\n${timeText(entry.at)}`}
      icon={entry.created ? 'add-circle-outline' : 'create-outline'}
      tone={entry.created ? 'green' : 'blue'}
      trailing={
        <Badge tone="gray" label={t(`audit.subject.${entry.subject}`)} />
      }>
      {rows.map((row, index) => (
        <ChangeLine key={index} {...row} maxLength={maxLength} />
      ))}
      {isTruncated && (
        <Button
          kind="plain"
          label={t('audit.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'flex-start',
    paddingTop: Spacing.sm,
    borderTopWidth: 1,
    borderTopColor: Colors.sunken,
  },
  label: {flex: 1, maxWidth: 240},
  labelAbove: {width: '100%'},
  values: {flex: 2},
  before: {flexShrink: 1, textDecorationLine: 'line-through'},
  after: {flexShrink: 1},
});
