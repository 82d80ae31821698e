import {getNewsText, type Language, type NewsPost} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Panel} from '../../../shared';
import {Spacing} from '../../../theme';
import {NewsMetadata} from './NewsMetadata';

interface NewsArticleProps {
  post: Pick<NewsPost, 'type' | 'title' | 'body' | 'pinned' | 'publishedAt'>;
  language: Language;
}

export function NewsArticle({post, language}: NewsArticleProps): ReactElement {
  return (
    <Panel style={styles.article}>
      <NewsMetadata post={post} />
      <AppText role="heading" aria-level={2} size="xl" bold selectable>
        {getNewsText(post.title, language)}
      </AppText>
      <AppText selectable>{getNewsText(post.body, language)}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  article: {gap: Spacing.md, padding: Spacing.lg},
});
