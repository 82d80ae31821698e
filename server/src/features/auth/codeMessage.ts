import {RESET_CODE, type Language} from '@pumpsetu/domain';
import type {CodeMessage} from './codeSenders';

const minutes = RESET_CODE.lifetimeMinutes;

/** Each `text` fits one SMS segment: 160 GSM characters, or 70 in Hindi and Gujarati. */
export function buildCodeMessage(
  to: string,
  code: string,
  language: Language,
): CodeMessage {
  const translations = {
    en: {
      subject: 'Your PumpSetu password code',
      text: `PumpSetu password code: ${code}. Valid for ${minutes} minutes. Do not share it.`,
    },
    hi: {
      subject: 'आपका पंपसेतु पासवर्ड कोड',
      text: `पंपसेतु पासवर्ड कोड: ${code}। ${minutes} मिनट चलेगा। किसी को न बताएँ।`,
    },
    gu: {
      subject: 'તમારો પંપસેતુ પાસવર્ડ કોડ',
      text: `પંપસેતુ પાસવર્ડ કોડ: ${code}. ${minutes} મિનિટ ચાલશે. કોઈને કહેશો નહીં.`,
    },
  };
  return {to, ...translations[language]};
}
