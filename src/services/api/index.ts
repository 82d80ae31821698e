export {useEditedRecord} from './useEditedRecord';
export {usePages} from './usePages';
export {useRecord} from './useRecord';
