import {isTransientError, type ImportKind} from '@pumpsetu/domain';
import {useState, type ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {
  askFirst,
  Button,
  ErrorCallout,
  Screen,
  SummaryCard,
  useDiscardGuard,
} from '../../../shared';
import {useImport} from '../hooks/useImport';
import {FileChoice} from './FileChoice';
import {ImportButton} from './ImportButton';
import {ImportProgressBar} from './ImportProgressBar';
import {ImportSummary} from './ImportSummary';
import {IssuedLogins} from './IssuedLogins';
import {RefusedRows} from './RefusedRows';
import {SampleRows} from './SampleRows';

interface ImportStepsProps {
  kind: ImportKind;
}

export function ImportSteps({kind}: ImportStepsProps): ReactElement {
  const {t} = useTranslator();
  const flow = useImport(kind);
  const {attempt} = flow;
  const result = attempt?.result;
  const isRunning = Boolean(attempt && !result && !attempt.error);
  const isImported = Boolean(result && !attempt?.dryRun);
  const [hasSavedPasswords, setHasSavedPasswords] = useState(false);
  const canLosePasswords = Boolean(
    (result?.passwords && !hasSavedPasswords) ||
    (kind === 'users' && isRunning && !attempt?.dryRun),
  );

  const confirmLeaving = (): Promise<boolean> =>
    askFirst({
      icon: 'key-outline',
      title: t('imports.leaveTitle'),
      message: t('imports.leaveMessage'),
      yes: t('imports.leave'),
    });
  useDiscardGuard(canLosePasswords, confirmLeaving);

  async function restartImport(): Promise<void> {
    if (!canLosePasswords || (await confirmLeaving())) {
      setHasSavedPasswords(false);
      flow.resetImport();
    }
  }

  if (!attempt) {
    return (
      <Screen key="choice" title={t('nav.Imports')}>
        <FileChoice kind={kind} onChoose={flow.chooseFile.run} />
      </Screen>
    );
  }

  // Retry always previews, which also shows whether a failed import was stored.
  const canRetry = !attempt.dryRun || isTransientError(attempt.error);
  const canImport =
    result && !isImported && result.created + result.updated > 0;
  const footer = canImport ? (
    <ImportButton result={result} onConfirm={flow.confirmImport.run} />
  ) : (
    <Button
      kind="outline"
      label={t('imports.anotherFile')}
      onPress={restartImport}
    />
  );

  return (
    <Screen title={t('nav.Imports')} footer={isRunning ? null : footer}>
      <SummaryCard
        icon="document-text-outline"
        tone="blue"
        title={attempt.file.name}
        subtitle={t(`imports.kind_${kind}`)}
        trailing={
          canImport && (
            <Button
              kind="plain"
              label={t('imports.changeFile')}
              onPress={restartImport}
            />
          )
        }
      />
      {isRunning && (
        <ImportProgressBar kind={kind} uploadFraction={flow.uploadFraction} />
      )}
      <ErrorCallout
        error={attempt.error}
        onRetry={canRetry ? flow.previewAgain.run : undefined}
      />
      {result && <ImportSummary result={result} isImported={isImported} />}
      {result && (
        <IssuedLogins
          result={result}
          onSaved={() => setHasSavedPasswords(true)}
        />
      )}
      {result && (
        <RefusedRows result={result} download={flow.downloadRefusedRows} />
      )}
      {result?.samples && <SampleRows samples={result.samples} />}
    </Screen>
  );
}
