import {invoiceEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const invoicesApi = connect(invoiceEndpoints);
