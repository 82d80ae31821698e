import {INVOICE_STATUS_LABELS} from '@pumpsetu/domain';
import type {Messages} from '../messageTypes';
import {prefixKeys} from '../prefixKeys';

export const invoices = {
  invoice: {en: 'Invoice', hi: 'बिल', gu: 'બિલ'},
  taxInvoice: {en: 'Tax invoice', hi: 'टैक्स इनवॉइस', gu: 'ટેક્સ ઇન્વૉઇસ'},
  search: {
    en: 'Number, serial, mobile or name',
    hi: 'नंबर, सीरियल, मोबाइल या नाम',
    gu: 'નંબર, સીરિયલ, મોબાઇલ કે નામ',
  },
  none: {en: 'No invoices yet', hi: 'अभी कोई बिल नहीं', gu: 'હજી કોઈ બિલ નથી'},
  noneHint: {
    en: 'A station makes the invoice from its job, once head office approves the estimate.',
    hi: 'हेड ऑफ़िस से एस्टीमेट मंज़ूर होने पर स्टेशन उस काम का बिल बनाता है।',
    gu: 'હેડ ઑફિસ એસ્ટિમેટ મંજૂર કરે પછી સ્ટેશન તે કામનું બિલ બનાવે છે.',
  },
  statement: {en: 'Statement', hi: 'हिसाब', gu: 'હિસાબ'},
  numberPending: {
    en: 'Numbered on approval',
    hi: 'नंबर मंज़ूरी पर मिलेगा',
    gu: 'નંબર મંજૂરી પછી મળશે',
  },
  seller: {en: 'From', hi: 'बिल देने वाला', gu: 'બિલ આપનાર'},
  buyer: {en: 'Bill to', hi: 'बिल किसके नाम', gu: 'બિલ કોના નામે'},
  placeOfSupply: {
    en: 'Place of supply: {{state}}',
    hi: 'सप्लाई का स्थान: {{state}}',
    gu: 'સપ્લાયનું સ્થળ: {{state}}',
  },
  gstinOf: {
    en: 'GSTIN {{gstin}}',
    hi: 'GSTIN {{gstin}}',
    gu: 'GSTIN {{gstin}}',
  },
  'taxCode.part': {en: 'HSN {{code}}', hi: 'HSN {{code}}', gu: 'HSN {{code}}'},
  'taxCode.labour': {
    en: 'SAC {{code}}',
    hi: 'SAC {{code}}',
    gu: 'SAC {{code}}',
  },
  approvedEstimate: {
    en: 'Approved estimate',
    hi: 'मंज़ूर एस्टीमेट',
    gu: 'મંજૂર એસ્ટિમેટ',
  },
  discount: {en: 'Discount', hi: 'छूट', gu: 'ડિસ્કાઉન્ટ'},
  taxableValue: {en: 'Taxable value', hi: 'कर योग्य रकम', gu: 'કરપાત્ર રકમ'},
  cgst: {en: 'CGST {{rate}}%', hi: 'CGST {{rate}}%', gu: 'CGST {{rate}}%'},
  sgst: {en: 'SGST {{rate}}%', hi: 'SGST {{rate}}%', gu: 'SGST {{rate}}%'},
  igst: {en: 'IGST {{rate}}%', hi: 'IGST {{rate}}%', gu: 'IGST {{rate}}%'},
  noGst: {
    en: 'No GST is charged, since the station has no GSTIN.',
    hi: 'स्टेशन का GSTIN नहीं है, इसलिए GST नहीं लगा है।',
    gu: 'સ્ટેશનનો GSTIN નથી, તેથી GST લાગ્યો નથી.',
  },
  create: {en: 'Create invoice', hi: 'बिल बनाएँ', gu: 'બિલ બનાવો'},
  correct: {en: 'Correct invoice', hi: 'बिल सुधारें', gu: 'બિલ સુધારો'},
  changeAmount: {en: 'Change amount', hi: 'रकम बदलें', gu: 'રકમ બદલો'},
  amount: {
    en: 'Amount before GST',
    hi: 'GST से पहले की रकम',
    gu: 'GST પહેલાંની રકમ',
  },
  amountHint: {
    en: 'At most {{limit}}. Less shows as a discount.',
    hi: 'ज़्यादा से ज़्यादा {{limit}}। कम रकम छूट के रूप में दिखेगी।',
    gu: 'વધુમાં વધુ {{limit}}. ઓછી રકમ ડિસ્કાઉન્ટ તરીકે દેખાશે.',
  },
  submit: {en: 'Submit invoice', hi: 'बिल भेजें', gu: 'બિલ મોકલો'},
  submitTitle: {
    en: 'Submit an invoice of {{total}}?',
    hi: '{{total}} का बिल भेजें?',
    gu: '{{total}} નું બિલ મોકલવું છે?',
  },
  submitted: {
    en: 'Invoice sent to head office',
    hi: 'बिल हेड ऑफ़िस को भेज दिया',
    gu: 'બિલ હેડ ઑફિસને મોકલી દીધું',
  },

  ...prefixKeys('status', INVOICE_STATUS_LABELS),
} as const satisfies Messages;
