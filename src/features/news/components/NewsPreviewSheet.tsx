import {LANGUAGE_NAMES, LANGUAGES, type NewsInput} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Segments, Sheet} from '../../../shared';
import {NewsArticle} from './NewsArticle';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface NewsPreviewSheetProps {
  draft: NewsInput;
  /** Defaults to the current time, for a new post. */
  publishedAt?: string;
  onClose(): void;
}

export function NewsPreviewSheet({
  draft,
  publishedAt = new Date().toISOString(),
  onClose,
}: NewsPreviewSheetProps): ReactElement {
  const {t, language: appLanguage} = useTranslator();
  const [language, setLanguage] = useState(appLanguage);
  return (
    <Sheet title={t('news.preview')} onClose={onClose}>
      <Segments
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <NewsArticle
        post={{...draft, pinned: Boolean(draft.pinned), publishedAt}}
        language={language}
      />
    </Sheet>
  );
}
