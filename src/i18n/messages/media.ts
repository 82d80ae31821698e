import type {Messages} from '../messageTypes';

export const media = {
  'add.camera': {en: 'Take photo', hi: 'फ़ोटो खींचें', gu: 'ફોટો પાડો'},
  'add.library': {en: 'Add photo', hi: 'फ़ोटो जोड़ें', gu: 'ફોટો ઉમેરો'},
  limit: {
    en: 'Up to {{max}} photos',
    hi: 'ज़्यादा से ज़्यादा {{max}} फ़ोटो',
    gu: 'વધુમાં વધુ {{max}} ફોટા',
  },
  photo: {en: 'Photo', hi: 'फ़ोटो', gu: 'ફોટો'},
  numbered: {
    en: 'Photo {{number}} of {{total}}',
    hi: 'फ़ोटो {{number}} / {{total}}',
    gu: 'ફોટો {{number}} / {{total}}',
  },
  remove: {
    en: 'Remove photo {{number}}',
    hi: 'फ़ोटो {{number}} हटाएँ',
    gu: 'ફોટો {{number}} કાઢી નાખો',
  },
  previous: {en: 'Previous photo', hi: 'पिछली फ़ोटो', gu: 'અગાઉનો ફોટો'},
  next: {en: 'Next photo', hi: 'अगली फ़ोटो', gu: 'પછીનો ફોટો'},
  zoomIn: {en: 'Zoom in', hi: 'बड़ा करें', gu: 'મોટો કરો'},
  zoomOut: {en: 'Zoom out', hi: 'छोटा करें', gu: 'નાનો કરો'},
  openSettings: {en: 'Open settings', hi: 'सेटिंग खोलें', gu: 'સેટિંગ ખોલો'},
} as const satisfies Messages;
