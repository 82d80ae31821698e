import {fileErrors} from './file.errors';
import {rowErrors} from './row.errors';

export const importsErrors = {...fileErrors, ...rowErrors};
