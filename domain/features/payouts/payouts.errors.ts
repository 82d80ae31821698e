import type {ErrorList} from '../../errors/errorList';

export const payoutsErrors = {
  payout_not_due: {
    en: 'One of these payouts is already paid or withdrawn, so none was marked.',
    hi: 'इनमें से एक कमीशन चुकाया या रद्द किया जा चुका है, इसलिए कोई भी दर्ज नहीं हुआ।',
    gu: 'આમાંથી એક કમિશન ચૂકવાઈ કે રદ થઈ ગયું છે, તેથી એકેય નોંધાયું નથી.',
  },
  payout_net_negative: {
    en: "A partner's deductions are more than their payouts. Leave them until more is due.",
    hi: 'एक पार्टनर की कटौती उसके कमीशन से ज़्यादा है। और रकम बाकी होने तक उसे रहने दें।',
    gu: 'એક પાર્ટનરની કપાત તેના કમિશન કરતાં વધુ છે. વધુ રકમ બાકી થાય ત્યાં સુધી તેને રહેવા દો.',
  },
} as const satisfies ErrorList;
