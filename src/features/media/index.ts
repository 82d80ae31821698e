export {uploadPhoto, type FormPhoto} from '../../services/photos';
export {Photo} from './components/Photo';
export {PhotoPicker} from './components/PhotoPicker';
export {PhotoStrip} from './components/PhotoStrip';
