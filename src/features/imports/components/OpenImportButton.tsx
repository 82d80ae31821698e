import type {ImportKind} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Button, useRouter, useIsWide} from '../../../shared';

interface OpenImportButtonProps {
  kind: ImportKind;
}

/** A header link to the import of `kind`. A phone's header has no room, so it is desktop only. */
export function OpenImportButton({
  kind,
}: OpenImportButtonProps): ReactElement | null {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  return isWide ? (
    <Button
      kind="plain"
      icon="cloud-upload-outline"
      label={t('nav.Imports')}
      onPress={() => router.openScreen('Imports', {kind})}
    />
  ) : null;
}
