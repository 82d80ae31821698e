import type {ErrorList} from '../../errors/errorList';

export const mediaErrors = {
  not_a_photo: {
    en: 'This file could not be read as a photo. Use a JPEG, PNG or WebP.',
    hi: 'यह फ़ाइल फ़ोटो की तरह नहीं खुली। JPEG, PNG या WebP फ़ोटो लें।',
    gu: 'આ ફાઇલ ફોટા તરીકે ખૂલી નથી. JPEG, PNG કે WebP ફોટો લો.',
  },
  too_many_pixels: {
    status: 413,
    en: 'The photo has more than {{limit}} megapixels.',
    hi: 'फ़ोटो {{limit}} मेगापिक्सेल से बड़ी है।',
    gu: 'ફોટો {{limit}} મેગાપિક્સેલ કરતાં મોટો છે.',
  },
  unknown_photo: {
    en: 'A photo could not be attached. Remove it and add it again.',
    hi: 'एक फ़ोटो जुड़ नहीं सकी। उसे हटाकर फिर से जोड़ें।',
    gu: 'એક ફોટો જોડાઈ શક્યો નથી. તેને કાઢીને ફરી ઉમેરો.',
  },

  // The app raises these itself; the server never sends them.
  file_missing: {
    en: 'A photo or file is no longer on this device. Remove it and add it again.',
    hi: 'फ़ोटो या फ़ाइल अब इस डिवाइस में नहीं है। उसे हटाकर फिर से जोड़ें।',
    gu: 'ફોટો કે ફાઇલ હવે આ ડિવાઇસમાં નથી. તેને કાઢીને ફરી ઉમેરો.',
  },
  camera_denied: {
    en: 'The camera is not allowed',
    hi: 'कैमरे की अनुमति नहीं है',
    gu: 'કેમેરાની પરવાનગી નથી',
  },
  camera_missing: {
    en: 'No camera was found',
    hi: 'कैमरा नहीं मिला',
    gu: 'કેમેરા મળ્યો નથી',
  },
  camera_failed: {
    en: 'The camera did not start',
    hi: 'कैमरा चालू नहीं हुआ',
    gu: 'કેમેરા ચાલુ થયો નથી',
  },
} as const satisfies ErrorList;
