import type {Messages} from '../messageTypes';

/** The part of `imports` that is shown before a file is chosen. */
export const importGuide = {
  kind: {en: 'What to import', hi: 'क्या इम्पोर्ट करना है', gu: 'શું ઇમ્પોર્ટ કરવું છે'},
  kind_models: {en: 'Models', hi: 'मॉडल', gu: 'મોડેલ'},
  kind_parts: {en: 'Parts', hi: 'पार्ट्स', gu: 'પાર્ટ્સ'},
  kind_serials: {en: 'Serials', hi: 'सीरियल', gu: 'સીરિયલ'},
  kind_users: {en: 'Users', hi: 'यूज़र', gu: 'યુઝર'},
  title_models: {
    en: 'Add or update pump models',
    hi: 'पंप मॉडल जोड़ें या बदलें',
    gu: 'પંપ મોડેલ ઉમેરો કે બદલો',
  },
  title_parts: {
    en: 'Add or update parts and prices',
    hi: 'पार्ट और कीमतें जोड़ें या बदलें',
    gu: 'પાર્ટ અને કિંમત ઉમેરો કે બદલો',
  },
  title_serials: {
    en: 'Add serials and dispatch stock',
    hi: 'सीरियल जोड़ें और स्टॉक भेजें',
    gu: 'સીરિયલ ઉમેરો અને સ્ટોક મોકલો',
  },
  title_users: {
    en: 'Issue or update logins',
    hi: 'लॉगिन दें या बदलें',
    gu: 'લૉગિન આપો કે બદલો',
  },
  fileHint: {
    en: 'CSV or XLSX, up to {{megabytes}} MB and {{rows}} rows. You see a preview before anything is saved.',
    hi: 'CSV या XLSX, {{megabytes}} MB और {{rows}} पंक्तियों तक। सेव होने से पहले प्रीव्यू दिखेगा।',
    gu: 'CSV કે XLSX, {{megabytes}} MB અને {{rows}} હરોળ સુધી. સાચવતાં પહેલાં પ્રીવ્યૂ દેખાશે.',
  },
  chooseFile: {en: 'Choose file', hi: 'फ़ाइल चुनें', gu: 'ફાઇલ પસંદ કરો'},
  downloadTemplate: {
    en: 'Download template',
    hi: 'टेम्पलेट डाउनलोड करें',
    gu: 'ટેમ્પલેટ ડાઉનલોડ કરો',
  },
  columns: {
    en: 'Columns, in any order',
    hi: 'कॉलम, किसी भी क्रम में',
    gu: 'કૉલમ, કોઈ પણ ક્રમમાં',
  },
  optional: {en: 'Optional', hi: 'ज़रूरी नहीं', gu: 'મરજિયાત'},
  note_models: {
    en: 'Any other column becomes a specification. A column left out keeps its stored values.',
    hi: 'बाकी हर कॉलम मॉडल की जानकारी बनता है। जो कॉलम फ़ाइल में नहीं, उसके मान नहीं बदलते।',
    gu: 'બાકીની દરેક કૉલમ મોડેલની વિગત બને છે. જે કૉલમ ફાઇલમાં ન હોય તેનાં મૂલ્ય બદલાતાં નથી.',
  },
  note_parts: {
    en: 'Import the models first. A column left out keeps its stored values.',
    hi: 'पहले मॉडल इम्पोर्ट करें। जो कॉलम फ़ाइल में नहीं, उसके मान नहीं बदलते।',
    gu: 'પહેલાં મોડેલ ઇમ્પોર્ટ કરો. જે કૉલમ ફાઇલમાં ન હોય તેનાં મૂલ્ય બદલાતાં નથી.',
  },
  note_serials: {
    en: 'Import the models and dealers first. An import never undoes a sale or takes a pump from its dealer.',
    hi: 'पहले मॉडल और डीलर इम्पोर्ट करें। इम्पोर्ट से न बिक्री रद्द होती है, न पंप का डीलर बदलता है।',
    gu: 'પહેલાં મોડેલ અને ડીલર ઇમ્પોર્ટ કરો. ઇમ્પોર્ટથી વેચાણ રદ થતું નથી કે પંપનો ડીલર બદલાતો નથી.',
  },
  note_users: {
    en: 'Each new login gets a password, shown once. Existing passwords and roles never change.',
    hi: 'हर नए लॉगिन का पासवर्ड बनता है और एक बार दिखता है। पुराने पासवर्ड और भूमिकाएँ नहीं बदलतीं।',
    gu: 'દરેક નવા લૉગિનનો પાસવર્ડ બને છે અને એક વાર દેખાય છે. જૂના પાસવર્ડ અને ભૂમિકા બદલાતાં નથી.',
  },
  hint_code: {
    en: 'A known code updates its record',
    hi: 'पहले से मौजूद कोड का रिकॉर्ड बदलता है',
    gu: 'પહેલેથી હોય તે કોડનો રેકોર્ડ બદલાય છે',
  },
  hint_name: {en: 'In any language', hi: 'किसी भी भाषा में', gu: 'કોઈ પણ ભાષામાં'},
  hint_hp: {en: '7.5 or 7.5 HP', hi: '7.5 या 7.5 HP', gu: '7.5 કે 7.5 HP'},
  hint_stage: {en: 'Such as 10', hi: 'जैसे 10', gu: 'જેમ કે 10'},
  hint_phase: {
    en: '1, 3, 1PH or Three phase',
    hi: '1, 3, 1PH या Three phase',
    gu: '1, 3, 1PH કે Three phase',
  },
  hint_category: {
    en: 'Such as Borewell',
    hi: 'जैसे Borewell',
    gu: 'જેમ કે Borewell',
  },
  hint_warranty_months: {
    en: '12 unless given',
    hi: 'न लिखें तो 12',
    gu: 'ન લખો તો 12',
  },
  hint_price: {
    en: '1250, ₹1,250.50 or Rs. 500/-',
    hi: '1250, ₹1,250.50 या Rs. 500/-',
    gu: '1250, ₹1,250.50 કે Rs. 500/-',
  },
  hint_model_codes: {
    en: 'The models it fits, split by ; , or |',
    hi: 'जिन मॉडलों में लगता है, बीच में ; , या |',
    gu: 'જે મોડેલમાં લાગે તે, વચ્ચે ; , કે |',
  },
  hint_active: {en: 'Yes or No', hi: 'हाँ या नहीं', gu: 'હા કે ના'},
  hint_hsn: {en: '4, 6 or 8 digits', hi: '4, 6 या 8 अंक', gu: '4, 6 કે 8 અંક'},
  hint_serial: {
    en: 'Format as text, so that Excel keeps every digit',
    hi: 'टेक्स्ट फ़ॉर्मैट रखें, ताकि Excel हर अंक बचाए',
    gu: 'ટેક્સ્ટ ફૉર્મેટ રાખો, જેથી Excel દરેક અંક સાચવે',
  },
  hint_model_code: {
    en: 'As in the catalog',
    hi: 'जैसा कैटलॉग में है',
    gu: 'કેટલોગમાં છે તે મુજબ',
  },
  hint_mfg_date: {
    en: 'Day first, as 23/04/2026',
    hi: 'दिन पहले, जैसे 23/04/2026',
    gu: 'દિવસ પહેલાં, જેમ કે 23/04/2026',
  },
  hint_dealer_login_id: {
    en: 'Dispatches the pump to this dealer',
    hi: 'पंप इस डीलर को भेजा जाता है',
    gu: 'પંપ આ ડીલરને મોકલાય છે',
  },
  hint_status: {
    en: 'In stock, or With dealer if already received',
    hi: 'In stock, या डीलर को मिल चुका हो तो With dealer',
    gu: 'In stock, અથવા ડીલરને મળી ગયો હોય તો With dealer',
  },
  hint_login_id: {
    en: 'A known login ID updates its user',
    hi: 'पहले से मौजूद आईडी का यूज़र बदलता है',
    gu: 'પહેલેથી હોય તે આઈડીનો યુઝર બદલાય છે',
  },
  hint_mobile: {
    en: '10 digits, with or without +91',
    hi: '10 अंक, +91 के साथ या बिना',
    gu: '10 અંક, +91 સાથે કે વગર',
  },
  hint_role: {
    en: 'Customer, Dealer, Mechanic, Service station or Head office',
    hi: 'ग्राहक, डीलर, मैकेनिक, सर्विस स्टेशन या हेड ऑफ़िस',
    gu: 'ગ્રાહક, ડીલર, મિકેનિક, સર્વિસ સ્ટેશન કે હેડ ઑફિસ',
  },
  hint_branch: {en: "The branch's name", hi: 'शाखा का नाम', gu: 'શાખાનું નામ'},
  hint_language: {
    en: 'English, Hindi or Gujarati',
    hi: 'English, Hindi या Gujarati',
    gu: 'English, Hindi કે Gujarati',
  },
  hint_email: {
    en: 'For password reset codes',
    hi: 'पासवर्ड रीसेट कोड के लिए',
    gu: 'પાસવર્ડ રીસેટ કોડ માટે',
  },
} as const satisfies Messages;
