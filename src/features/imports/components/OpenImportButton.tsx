import type {ImportKind} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Button, useGo, useIsWide} from '../../../shared';

interface OpenImportButtonProps {
  kind: ImportKind;
}

/** A header link to the import of `kind`. A phone's header has no room, so it is desktop only. */
export function OpenImportButton({
  kind,
}: OpenImportButtonProps): ReactElement | null {
  const {t} = useWording();
  const go = useGo();
  const isWide = useIsWide();
  return isWide ? (
    <Button
      kind="plain"
      icon="cloud-upload-outline"
      label={t('nav.Imports')}
      onPress={() => go.to('Imports', {kind})}
    />
  ) : null;
}
