export {usePages} from './usePages';
export {useRecord} from './useRecord';
