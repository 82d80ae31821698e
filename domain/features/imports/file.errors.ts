import type {ErrorList} from '../../errors/errorList';

/** Errors that refuse a whole file. */
export const fileErrors = {
  import_refused: {
    en: 'Nothing was imported, because some rows have errors.',
    hi: 'कुछ पंक्तियों में गलती है, इसलिए कुछ भी इम्पोर्ट नहीं हुआ।',
    gu: 'કેટલીક હરોળમાં ભૂલ છે, તેથી કંઈ ઇમ્પોર્ટ થયું નથી.',
  },
  import_conflict: {
    en: 'Someone changed these records during the import, so nothing was imported. Try again.',
    hi: 'इम्पोर्ट के दौरान किसी ने ये रिकॉर्ड बदल दिए, इसलिए कुछ भी इम्पोर्ट नहीं हुआ। फिर कोशिश करें।',
    gu: 'ઇમ્પોર્ટ દરમિયાન કોઈએ આ રેકોર્ડ બદલ્યા, તેથી કંઈ ઇમ્પોર્ટ થયું નથી. ફરી પ્રયાસ કરો.',
  },
  import_unreadable: {
    en: 'This is not a CSV or XLSX file, or it is damaged. Save the sheet from Excel as XLSX.',
    hi: 'यह CSV या XLSX फ़ाइल नहीं है, या खराब है। शीट को Excel से XLSX में सेव करें।',
    gu: 'આ CSV કે XLSX ફાઇલ નથી, અથવા બગડેલી છે. શીટને Excel માંથી XLSX તરીકે સેવ કરો.',
  },
  import_legacy_workbook: {
    en: 'This looks like an old Excel file (.xls). Open it in Excel and save it as XLSX or CSV.',
    hi: 'यह पुरानी Excel फ़ाइल (.xls) लगती है। इसे Excel में खोलकर XLSX या CSV में सेव करें।',
    gu: 'આ જૂની Excel ફાઇલ (.xls) લાગે છે. તેને Excel માં ખોલીને XLSX કે CSV તરીકે સેવ કરો.',
  },
  import_password_protected: {
    en: 'This workbook has a password. Save a copy without the password and choose that.',
    hi: 'इस फ़ाइल पर पासवर्ड है। बिना पासवर्ड की कॉपी सेव करके उसे चुनें।',
    gu: 'આ ફાઇલ પર પાસવર્ડ છે. પાસવર્ડ વગરની નકલ સેવ કરીને તે પસંદ કરો.',
  },
  import_too_many_rows: {
    status: 413,
    en: 'The file has more than {{limit}} rows. Split it into smaller files.',
    hi: 'फ़ाइल में {{limit}} से ज़्यादा पंक्तियाँ हैं। इसे छोटी फ़ाइलों में बाँटें।',
    gu: 'ફાઇલમાં {{limit}} કરતાં વધુ હરોળ છે. તેને નાની ફાઇલોમાં વહેંચો.',
  },
  import_too_many_logins: {
    status: 413,
    en: 'One file can issue at most {{limit}} new logins. Split it into smaller files.',
    hi: 'एक फ़ाइल से ज़्यादा से ज़्यादा {{limit}} नए लॉगिन बन सकते हैं। इसे छोटी फ़ाइलों में बाँटें।',
    gu: 'એક ફાઇલથી વધુમાં વધુ {{limit}} નવાં લૉગિન બની શકે. તેને નાની ફાઇલોમાં વહેંચો.',
  },
  import_unpacks_too_large: {
    status: 413,
    en: 'This workbook holds more than {{limit}} MB once opened. Copy the rows you need into a new one.',
    hi: 'खुलने पर यह फ़ाइल {{limit}} MB से बड़ी है। ज़रूरी पंक्तियाँ नई फ़ाइल में कॉपी करें।',
    gu: 'ખૂલ્યા પછી આ ફાઇલ {{limit}} MB કરતાં મોટી છે. જરૂરી હરોળ નવી ફાઇલમાં કૉપિ કરો.',
  },
  import_no_header: {
    en: 'No column headings were found. Choose a CSV or XLSX file with these columns: {{column}}.',
    hi: 'कॉलम के नाम नहीं मिले। इन कॉलम वाली CSV या XLSX फ़ाइल चुनें: {{column}}।',
    gu: 'કૉલમનાં નામ મળ્યાં નથી. આ કૉલમવાળી CSV કે XLSX ફાઇલ પસંદ કરો: {{column}}.',
  },
  import_no_rows: {
    en: 'The file has no rows to import.',
    hi: 'फ़ाइल में इम्पोर्ट के लिए कोई पंक्ति नहीं है।',
    gu: 'ફાઇલમાં ઇમ્પોર્ટ માટે કોઈ હરોળ નથી.',
  },
  import_missing_column: {
    en: 'The file is missing these columns: {{column}}.',
    hi: 'फ़ाइल में ये कॉलम नहीं हैं: {{column}}।',
    gu: 'ફાઇલમાં આ કૉલમ નથી: {{column}}.',
  },
  import_duplicate_column: {
    en: 'The columns “{{other}}” and “{{column}}” mean the same thing. Remove or rename one.',
    hi: '“{{other}}” और “{{column}}” कॉलम का मतलब एक ही है। एक को हटाएँ या उसका नाम बदलें।',
    gu: '“{{other}}” અને “{{column}}” કૉલમનો અર્થ એક જ છે. એક કાઢી નાખો કે તેનું નામ બદલો.',
  },
  import_invalid_title: {
    en: 'The heading “{{column}}” is too long or cannot be saved. Rename it.',
    hi: 'कॉलम का नाम “{{column}}” बहुत लंबा है या सेव नहीं हो सकता। इसे बदलें।',
    gu: 'કૉલમનું નામ “{{column}}” બહુ લાંબું છે કે સાચવી શકાતું નથી. તેને બદલો.',
  },
  import_too_many_specs: {
    en: 'A model can have at most {{limit}} specifications. Remove some columns.',
    hi: 'एक मॉडल में ज़्यादा से ज़्यादा {{limit}} जानकारियाँ हो सकती हैं। कुछ कॉलम हटाएँ।',
    gu: 'એક મોડેલમાં વધુમાં વધુ {{limit}} વિગતો હોઈ શકે. થોડી કૉલમ કાઢી નાખો.',
  },
  import_several_sheets: {
    en: 'Several sheets have these columns: {{sheets}}. Save each as its own file.',
    hi: 'कई शीट में ये कॉलम हैं: {{sheets}}। हर शीट को अलग फ़ाइल में सेव करें।',
    gu: 'એકથી વધુ શીટમાં આ કૉલમ છે: {{sheets}}. દરેક શીટને અલગ ફાઇલમાં સેવ કરો.',
  },
  import_broken_quotes: {
    en: 'Row {{row}} has a quotation mark that is misplaced or never closed.',
    hi: 'पंक्ति {{row}} में उद्धरण चिह्न गलत जगह है या बंद नहीं हुआ।',
    gu: 'હરોળ {{row}} માં અવતરણ ચિહ્ન ખોટી જગ્યાએ છે કે બંધ થયું નથી.',
  },
  import_month_first_dates: {
    en: 'The dates look month-first: row {{row}} has {{value}}. Write them day first, as 23/04/2026.',
    hi: 'तारीखों में महीना पहले लगता है: पंक्ति {{row}} में {{value}} है। दिन पहले लिखें, जैसे 23/04/2026।',
    gu: 'તારીખોમાં મહિનો પહેલાં લાગે છે: હરોળ {{row}} માં {{value}} છે. દિવસ પહેલાં લખો, જેમ કે 23/04/2026.',
  },
} as const satisfies ErrorList;
