import type {ErrorList} from '../../errors/errorList';

/** Errors that refuse one row. */
export const rowErrors = {
  import_rounded_number: {
    en: 'Excel has rounded this number. Format the column as text and enter it again.',
    hi: 'Excel ने इस नंबर को राउंड कर दिया है। कॉलम को टेक्स्ट फ़ॉर्मैट करके इसे फिर लिखें।',
    gu: 'Excel એ આ નંબર રાઉન્ડ કરી દીધો છે. કૉલમને ટેક્સ્ટ ફૉર્મેટ કરીને તે ફરી લખો.',
  },
  import_code_is_date: {
    en: 'Excel has turned this into a date. Format the column as text and enter it again.',
    hi: 'Excel ने इसे तारीख बना दिया है। कॉलम को टेक्स्ट फ़ॉर्मैट करके इसे फिर लिखें।',
    gu: 'Excel એ આને તારીખ બનાવી દીધી છે. કૉલમને ટેક્સ્ટ ફૉર્મેટ કરીને તે ફરી લખો.',
  },
  import_several_lines: {
    en: 'This cell has more than one line. Give each value its own row.',
    hi: 'इस सेल में एक से ज़्यादा लाइनें हैं। हर मान अलग पंक्ति में लिखें।',
    gu: 'આ સેલમાં એકથી વધુ લીટી છે. દરેક મૂલ્ય અલગ હરોળમાં લખો.',
  },
  import_formula_error: {
    en: 'The formula in this cell has no result. Enter the value itself.',
    hi: 'इस सेल के फ़ॉर्मूले का नतीजा नहीं है। सीधे मान लिखें।',
    gu: 'આ સેલના ફૉર્મ્યુલાનું પરિણામ નથી. સીધું મૂલ્ય લખો.',
  },
  import_lost_characters: {
    en: 'Letters were lost when the file was saved. Save the original as XLSX or CSV UTF-8.',
    hi: 'फ़ाइल सेव करते समय अक्षर बिगड़ गए। मूल फ़ाइल को XLSX या CSV UTF-8 में सेव करें।',
    gu: 'ફાઇલ સેવ કરતી વખતે અક્ષરો બગડી ગયા. મૂળ ફાઇલને XLSX કે CSV UTF-8 તરીકે સેવ કરો.',
  },
  import_invalid_date: {
    en: 'Write a real date, day first, as 23/04/2026, or format the cell as a date.',
    hi: 'सही तारीख लिखें, दिन पहले, जैसे 23/04/2026, या सेल को तारीख फ़ॉर्मैट करें।',
    gu: 'સાચી તારીખ લખો, દિવસ પહેલાં, જેમ કે 23/04/2026, અથવા સેલને તારીખ ફૉર્મેટ કરો.',
  },
  import_invalid_choice: {
    en: 'Write one of: {{choices}}.',
    hi: 'इनमें से एक लिखें: {{choices}}।',
    gu: 'આમાંથી એક લખો: {{choices}}.',
  },
  import_ambiguous_number: {
    en: 'This could be thousands or a decimal. Write it plainly, as 1500 or 1.5.',
    hi: 'यह हज़ार भी हो सकता है और दशमलव भी। साफ़ लिखें, जैसे 1500 या 1.5।',
    gu: 'આ હજાર પણ હોઈ શકે અને દશાંશ પણ. સ્પષ્ટ લખો, જેમ કે 1500 કે 1.5.',
  },
  import_extra_cell: {
    en: 'This value has no column heading. Add one, or check that a comma has not split a cell.',
    hi: 'इस मान के कॉलम का नाम नहीं है। नाम लिखें, या देखें कि कॉमा से कोई सेल बँट तो नहीं गया।',
    gu: 'આ મૂલ્યની કૉલમનું નામ નથી. નામ લખો, અથવા જુઓ કે અલ્પવિરામથી કોઈ સેલ વહેંચાયો તો નથી.',
  },
  import_duplicate_key: {
    en: 'Rows {{rows}} have this value with different details. Keep one of them.',
    hi: 'पंक्ति {{rows}} में यही मान अलग जानकारी के साथ है। इनमें से एक रखें।',
    gu: 'હરોળ {{rows}} માં આ જ મૂલ્ય જુદી વિગતો સાથે છે. તેમાંથી એક રાખો.',
  },
  import_unknown_model: {
    en: 'No model has the code {{code}}. Correct it, or import the model first.',
    hi: '{{code}} कोड का कोई मॉडल नहीं है। कोड ठीक करें, या पहले मॉडल इम्पोर्ट करें।',
    gu: '{{code}} કોડનું કોઈ મોડેલ નથી. કોડ સુધારો, અથવા પહેલાં મોડેલ ઇમ્પોર્ટ કરો.',
  },
  import_unknown_dealer: {
    en: 'No active dealer has this login ID.',
    hi: 'इस लॉगिन आईडी का कोई चालू डीलर नहीं है।',
    gu: 'આ લૉગિન આઈડીનો કોઈ ચાલુ ડીલર નથી.',
  },
  import_unknown_branch: {
    en: 'No branch has this name. Correct it, or add the branch first.',
    hi: 'इस नाम की कोई शाखा नहीं है। नाम ठीक करें, या पहले शाखा जोड़ें।',
    gu: 'આ નામની કોઈ શાખા નથી. નામ સુધારો, અથવા પહેલાં શાખા ઉમેરો.',
  },
  import_dealer_required: {
    en: "A pump that is with a dealer needs that dealer's login ID.",
    hi: 'डीलर के पास वाले पंप के लिए उस डीलर की लॉगिन आईडी लिखें।',
    gu: 'ડીલર પાસેના પંપ માટે તે ડીલરનું લૉગિન આઈડી લખો.',
  },
  import_other_dealer: {
    en: 'This pump belongs to another dealer. An import cannot move it.',
    hi: 'यह पंप दूसरे डीलर का है। इम्पोर्ट से इसका डीलर नहीं बदल सकता।',
    gu: 'આ પંપ બીજા ડીલરનો છે. ઇમ્પોર્ટથી તેનો ડીલર બદલી શકાતો નથી.',
  },
  import_serial_sold: {
    en: 'This pump is already sold, so an import cannot change it.',
    hi: 'यह पंप बिक चुका है, इसलिए इम्पोर्ट से बदला नहीं जा सकता।',
    gu: 'આ પંપ વેચાઈ ગયો છે, તેથી ઇમ્પોર્ટથી બદલી શકાતો નથી.',
  },
} as const satisfies ErrorList;
