import {documentEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const documentsApi = connect(documentEndpoints);
