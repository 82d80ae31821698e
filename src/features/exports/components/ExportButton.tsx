import {
  can,
  type exportEndpoints,
  type FileReply,
  type RequestOf,
} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {exportsApi} from '../../../services/api/endpoints/exports.api';
import type {CallOptions} from '../../../services/api/transport';
import {services} from '../../../services/services';
import {useProfile} from '../../../services/session';
import {Button, IconButton, useAction, useIsWide} from '../../../shared';
import {Colors} from '../../../theme';

// A large export can wait behind others on the server.
const EXPORT_TIMEOUT_MS = 3 * 60_000;

type ExportName = keyof typeof exportEndpoints;
type ExportRequests = {
  [Name in ExportName]: RequestOf<(typeof exportEndpoints)[Name]>;
};

// This mapped type lets TypeScript pair each `name` with its own `request`.
const downloaders: {
  [Name in ExportName]: (
    call: ExportRequests[Name] & CallOptions,
  ) => Promise<FileReply>;
} = exportsApi;

interface ExportButtonProps<Name extends ExportName> {
  name: Name;
  /** The filters that are on screen. */
  request: ExportRequests[Name];
}

/** Downloads a list or report as XLSX. Renders only for head office. */
export function ExportButton<Name extends ExportName>({
  name,
  request,
}: ExportButtonProps<Name>): ReactElement | null {
  const {t} = useTranslator();
  const {role} = useProfile();
  const isWide = useIsWide();
  const download = useAction(async () => {
    const file = await downloaders[name]({
      ...request,
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    await services().files.deliver(file);
  });

  if (!can(role, 'administer')) {
    return null;
  }
  if (!isWide) {
    return (
      <IconButton
        icon={download.busy ? 'hourglass-outline' : 'download-outline'}
        color={Colors.primary}
        label={t('reports.export')}
        disabled={download.busy}
        onPress={download.run}
      />
    );
  }
  return (
    <Button
      kind="plain"
      icon="download-outline"
      label={t('reports.export')}
      busy={download.busy}
      onPress={download.run}
    />
  );
}
