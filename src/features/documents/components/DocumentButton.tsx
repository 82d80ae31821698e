import type {FileReply} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {useTranslator} from '../../../i18n';
import {services} from '../../../services/services';
import {Button, useAction} from '../../../shared';

interface DocumentButtonProps {
  label: string;
  fetchDocument(): Promise<FileReply>;
}

/** Downloads a PDF in a browser, and opens the share sheet with it on a phone. */
export function DocumentButton({
  label,
  fetchDocument,
}: DocumentButtonProps): ReactElement {
  const {t} = useTranslator();
  const {run, busy} = useAction(async () =>
    services().files.deliver(await fetchDocument()),
  );
  return (
    <Button
      kind="outline"
      icon={Platform.OS === 'web' ? 'download-outline' : 'share-social-outline'}
      label={busy ? t('documents.preparing') : label}
      busy={busy}
      onPress={run}
    />
  );
}
