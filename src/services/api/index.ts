export {usePages, type Pages} from './usePages';
export {useRecord} from './useRecord';
