import {dayInIndia, type NewsPost, type NewsType} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Badge, dotted, Icon, Row} from '../../../shared';
import {Colors, type Tone} from '../../../theme';

const TYPE_TONES: Record<NewsType, Tone> = {
  announcement: 'green',
  scheme: 'amber',
  bulletin: 'blue',
};

interface NewsMetadataProps {
  post: Pick<NewsPost, 'type' | 'pinned' | 'publishedAt'>;
}

export function NewsMetadata({post}: NewsMetadataProps): ReactElement {
  const {t, dayText} = useTranslator();
  return (
    <Row wrap spread>
      <Badge tone={TYPE_TONES[post.type]} label={t(`news.type.${post.type}`)} />
      <Row gap="xs">
        {post.pinned && (
          <Icon name="bookmark" size={14} color={Colors.primary} />
        )}
        <AppText size="xs" soft>
          {dotted(
            post.pinned && t('news.pinned'),
            dayText(dayInIndia(post.publishedAt)),
          )}
        </AppText>
      </Row>
    </Row>
  );
}
