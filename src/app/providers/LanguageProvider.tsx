import type {Language} from '@pumpsetu/domain';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createTranslator, TranslatorContext} from '../../i18n';

interface LanguageProviderProps {
  children: ReactNode;
}

/** Calls `useTranslation` once for the app, since it copies the i18next instance on every mount. */
export function LanguageProvider({
  children,
}: LanguageProviderProps): ReactElement {
  const language = useTranslation().i18n.language as Language;
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
