import {getNewsText, type NewsPost} from '@pumpsetu/domain';
import {truncate} from 'lodash-es';
import type {ReactElement, ReactNode} from 'react';
import {useTranslator} from '../../../i18n';
import {AppText, Column, Panel} from '../../../shared';
import {NewsMetadata} from './NewsMetadata';

// `numberOfLines` clips visually only; a screen reader would read the whole body.
const EXCERPT_LENGTH = 400;

interface NewsCardProps {
  post: NewsPost;
  onPress?(): void;
  children?: ReactNode;
}

export function NewsCard({
  post,
  onPress,
  children,
}: NewsCardProps): ReactElement {
  const {language} = useTranslator();
  const body = getNewsText(post.body, language).replace(/\s+/g, ' ');
  return (
    <Panel onPress={onPress}>
      <NewsMetadata post={post} />
      <Column>
        <AppText bold>{getNewsText(post.title, language)}</AppText>
        <AppText size="sm" soft numberOfLines={2}>
          {truncate(body, {length: EXCERPT_LENGTH, separator: ' '})}
        </AppText>
      </Column>
      {children}
    </Panel>
  );
}
