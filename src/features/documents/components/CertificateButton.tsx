import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {documentsApi} from '../../../services/api/endpoints/documents.api';
import {DocumentButton} from './DocumentButton';

interface CertificateButtonProps {
  kind: 'warranty' | 'amc';
  /** The id of the warranty or contract. */
  id: string;
}

export function CertificateButton({
  kind,
  id,
}: CertificateButtonProps): ReactElement {
  const {t, language} = useTranslator();
  const getCertificate =
    kind === 'warranty'
      ? documentsApi.getWarrantyCertificate
      : documentsApi.getAmcCertificate;
  return (
    <DocumentButton
      label={t(`documents.certificate.${kind}`)}
      fetchDocument={() => getCertificate({params: {id}, query: {language}})}
    />
  );
}
