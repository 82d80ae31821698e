import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Segments} from '../../../shared';

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface LanguageSwitchProps {
  onChange(language: Language): void;
}

export function LanguageSwitch({onChange}: LanguageSwitchProps): ReactElement {
  const {t, language} = useTranslator();
  return (
    <Segments
      label={t('profile.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={onChange}
    />
  );
}
