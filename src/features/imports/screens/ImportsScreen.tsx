import {IMPORT_KINDS} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {ImportSteps} from '../components/ImportSteps';

export function ImportsScreen(params: ScreenParams['Imports']): ReactElement {
  const kind = IMPORT_KINDS.find(name => name === params.kind) ?? 'models';
  // The key prevents a file previewed as one kind from being imported as another.
  return <ImportSteps key={kind} kind={kind} />;
}
