import {WARRANTY_STATUS_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';

export const warranty = {
  purchaseDate: {en: 'Purchase date', hi: 'खरीद की तारीख', gu: 'ખરીદીની તારીખ'},
  purchaseDateHint: {
    en: 'The warranty runs until {{date}}.',
    hi: 'वारंटी {{date}} तक रहेगी।',
    gu: 'વોરંટી {{date}} સુધી રહેશે.',
  },
  startDate: {en: 'Start date', hi: 'शुरू होने की तारीख', gu: 'શરૂ થવાની તારીખ'},
  endDate: {en: 'End date', hi: 'आखिरी तारीख', gu: 'છેલ્લી તારીખ'},
  location: {
    en: 'Install location',
    hi: 'पंप लगाने की जगह',
    gu: 'પંપ બેસાડ્યાની જગ્યા',
  },
  locationHint: {
    en: 'Village, taluka and a landmark, so that a service station can find it.',
    hi: 'गाँव, तहसील और पास की पहचान लिखें, ताकि सर्विस स्टेशन पहुँच सके।',
    gu: 'ગામ, તાલુકો અને નજીકની નિશાની લખો, જેથી સર્વિસ સ્ટેશન પહોંચી શકે.',
  },
  billPhoto: {en: 'Bill photo', hi: 'बिल की फ़ोटो', gu: 'બિલનો ફોટો'},
  save: {en: 'Save warranty', hi: 'वारंटी सेव करें', gu: 'વોરંટી સાચવો'},
  saved: {
    en: 'Warranty registered',
    hi: 'वारंटी दर्ज हो गई',
    gu: 'વોરંટી નોંધાઈ ગઈ',
  },
  queued: {
    en: 'Warranty saved on this device',
    hi: 'वारंटी इस डिवाइस में सेव हो गई',
    gu: 'વોરંટી આ ડિવાઇસમાં સાચવી',
  },
  ...prefixKeys('status', WARRANTY_STATUS_LABELS),
  none: {
    en: 'No warranties yet',
    hi: 'अभी कोई वारंटी नहीं है',
    gu: 'હજી કોઈ વોરંટી નથી',
  },
  noneHint: {
    en: 'Each warranty appears here once it is registered.',
    hi: 'दर्ज होते ही हर वारंटी यहाँ दिखेगी।',
    gu: 'નોંધાયા પછી દરેક વોરંટી અહીં દેખાશે.',
  },
} as const satisfies Messages;
