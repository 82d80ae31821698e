import {newsEndpoints} from '@pumpsetu/domain';
import {connect} from '../client';

export const newsApi = connect(newsEndpoints);
