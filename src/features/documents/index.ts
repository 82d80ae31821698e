export {CertificateButton} from './components/CertificateButton';
export {InvoicePdfButton} from './components/InvoicePdfButton';
export {documentsScreens} from './documents.screens';
export {useOpenLabels} from './hooks/useLabelSelection';
