import type {Messages} from '../messageTypes';

export const branches = {
  add: {en: 'Add branch', hi: 'शाखा जोड़ें', gu: 'શાખા ઉમેરો'},
  edit: {en: 'Edit branch', hi: 'शाखा में बदलाव', gu: 'શાખામાં ફેરફાર'},
  search: {en: 'Name or address', hi: 'नाम या पता', gu: 'નામ કે સરનામું'},
  none: {
    en: 'No branches yet',
    hi: 'अभी कोई शाखा नहीं है',
    gu: 'હજી કોઈ શાખા નથી',
  },
  noneHint: {
    en: 'Every user belongs to a branch and calls it for help.',
    hi: 'हर यूज़र किसी शाखा से जुड़ा होता है और मदद के लिए वहीं फ़ोन करता है।',
    gu: 'દરેક યુઝર કોઈ શાખા સાથે જોડાયેલા હોય છે અને મદદ માટે ત્યાં ફોન કરે છે.',
  },
  saved: {en: 'Branch saved', hi: 'शाखा सेव हो गई', gu: 'શાખા સાચવી લીધી'},
} as const satisfies Messages;
