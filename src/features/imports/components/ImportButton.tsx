import type {ImportResult} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {askFirst, Button} from '../../../shared';

interface ImportButtonProps {
  result: ImportResult;
  onConfirm(): void;
}

export function ImportButton({
  result: {created, updated, refused},
  onConfirm,
}: ImportButtonProps): ReactElement {
  const {t} = useTranslator();
  const count = created + updated;
  const importLabel = t('imports.importRows', {count});
  if (!refused) {
    return <Button label={importLabel} onPress={onConfirm} />;
  }

  const confirmSkipping = async (): Promise<void> => {
    const isConfirmed = await askFirst({
      icon: 'play-skip-forward-outline',
      title: t('imports.skipTitle', {count: refused}),
      message: t('imports.skipMessage'),
      yes: importLabel,
    });
    if (isConfirmed) {
      onConfirm();
    }
  };
  return (
    <Button label={t('imports.skipAndImport')} onPress={confirmSkipping} />
  );
}
