import type {Script} from '@pumpsetu/domain';
import {join} from 'node:path';
import type {TFontFamilyTypes} from 'pdfmake/interfaces';
import {fromRoot} from '../../../paths';

export const FONT_DIRECTORY = fromRoot('src/assets/fonts/');

function getFontFiles(family: string): TFontFamilyTypes {
  return {
    normal: join(FONT_DIRECTORY, `${family}-Regular.ttf`),
    bold: join(FONT_DIRECTORY, `${family}-Bold.ttf`),
  };
}

export const FONTS: Record<Script, TFontFamilyTypes> = {
  latin: getFontFiles('NotoSans'),
  devanagari: getFontFiles('NotoSansDevanagari'),
  gujarati: getFontFiles('NotoSansGujarati'),
};
