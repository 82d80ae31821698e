import {ROLES, type NewsPost, type NewsStatus} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslator} from '../../../i18n';
import {
  AppText,
  Badge,
  Column,
  Icon,
  Row,
  useHasLargeText,
} from '../../../shared';
import {Colors, type Tone} from '../../../theme';

const STATUS_TONES: Record<NewsStatus, Tone> = {
  published: 'green',
  scheduled: 'amber',
  withdrawn: 'gray',
};

interface PostProps {
  post: NewsPost;
}

export function NewsStatusBadge({post: {status}}: PostProps): ReactElement {
  const {t} = useTranslator();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`news.status.${status}`)} />
  );
}

export function NewsAudience({post: {roles}}: PostProps): ReactElement {
  const {t} = useTranslator();
  return (
    <AppText size="sm" soft>
      {roles.length === ROLES.length
        ? t('news.everyone')
        : roles.map(role => t(`common.role.${role}`)).join(', ')}
    </AppText>
  );
}

/** A post's audience and status, shown to head office only. */
export function NewsDistribution({post}: PostProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row wrap={hasLargeText}>
      <Icon name="people-outline" size={16} color={Colors.textSoft} />
      <Column grow={!hasLargeText} style={styles.audience}>
        <NewsAudience post={post} />
      </Column>
      <NewsStatusBadge post={post} />
    </Row>
  );
}

const styles = StyleSheet.create({audience: {flexShrink: 1}});
