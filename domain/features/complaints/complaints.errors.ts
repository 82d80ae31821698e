import type {ErrorList} from '../../errors/errorList';

export const complaintsErrors = {
  pump_has_other_owner: {
    status: 403,
    en: 'Not allowed: this pump is registered to someone else.',
    hi: 'अनुमति नहीं है: यह पंप किसी और के नाम पर दर्ज है।',
    gu: 'પરવાનગી નથી: આ પંપ બીજા કોઈના નામે નોંધાયેલો છે.',
  },
  cannot_assign: {
    en: 'This complaint can no longer be given to a station.',
    hi: 'यह शिकायत अब किसी स्टेशन को नहीं सौंपी जा सकती।',
    gu: 'આ ફરિયાદ હવે કોઈ સ્ટેશનને સોંપી શકાય નહીં.',
  },
  assigned_meanwhile: {
    en: 'Someone else has just assigned this complaint.',
    hi: 'यह शिकायत अभी-अभी किसी और ने सौंप दी है।',
    gu: 'આ ફરિયાદ હમણાં જ બીજા કોઈએ સોંપી દીધી છે.',
  },
  already_with_station: {
    en: 'The complaint is already with this station.',
    hi: 'शिकायत पहले से इसी स्टेशन के पास है।',
    gu: 'ફરિયાદ પહેલેથી આ જ સ્ટેશન પાસે છે.',
  },
  unknown_station: {
    en: 'Choose an active service station.',
    hi: 'कोई चालू सर्विस स्टेशन चुनें।',
    gu: 'કોઈ ચાલુ સર્વિસ સ્ટેશન પસંદ કરો.',
  },
  already_accepted: {
    en: 'This complaint has already been accepted.',
    hi: 'यह शिकायत पहले ही स्वीकार की जा चुकी है।',
    gu: 'આ ફરિયાદ પહેલેથી સ્વીકારી લીધી છે.',
  },
  accept_first: {
    en: 'Accept the complaint before writing its job card.',
    hi: 'जॉब कार्ड बनाने से पहले शिकायत स्वीकार करें।',
    gu: 'જોબ કાર્ડ બનાવતાં પહેલાં ફરિયાદ સ્વીકારો.',
  },
  cannot_cancel_complaint: {
    en: 'A complaint can be cancelled only while it is open, before a station is assigned.',
    hi: 'शिकायत स्टेशन को सौंपे जाने से पहले ही रद्द हो सकती है।',
    gu: 'ફરિયાદ સ્ટેશનને સોંપાય તે પહેલાં જ રદ થઈ શકે.',
  },
  rate_after_closing: {
    en: 'You can rate the repair once it is closed.',
    hi: 'मरम्मत पूरी होने के बाद आप रेटिंग दे सकेंगे।',
    gu: 'રિપેરિંગ પૂરું થયા પછી તમે રેટિંગ આપી શકશો.',
  },
  not_awaiting_decision: {
    en: 'That record was not waiting for a decision, so yours was not saved. Someone else may have just decided it.',
    hi: 'उस रिकॉर्ड पर फ़ैसला बाकी नहीं था, इसलिए आपका फ़ैसला सेव नहीं हुआ। शायद किसी और ने अभी फ़ैसला कर दिया है।',
    gu: 'તે રેકોર્ડનો નિર્ણય બાકી નહોતો, તેથી તમારો નિર્ણય સચવાયો નથી. કદાચ બીજા કોઈએ હમણાં જ નિર્ણય લઈ લીધો છે.',
  },
  stale_revision: {
    en: 'The station has changed this since you opened it. Look at it again.',
    hi: 'आपके खोलने के बाद स्टेशन ने इसे बदला है। इसे फिर से देखें।',
    gu: 'તમે ખોલ્યા પછી સ્ટેશને આમાં ફેરફાર કર્યો છે. ફરીથી જુઓ.',
  },
} as const satisfies ErrorList;
