import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import latinBold from '../assets/fonts/NotoSans-Bold.ttf';
import latin from '../assets/fonts/NotoSans-Regular.ttf';
import devanagariBold from '../assets/fonts/NotoSansDevanagari-Bold.ttf';
import devanagari from '../assets/fonts/NotoSansDevanagari-Regular.ttf';
import gujaratiBold from '../assets/fonts/NotoSansGujarati-Bold.ttf';
import gujarati from '../assets/fonts/NotoSansGujarati-Regular.ttf';
import type {Services} from '../services/services';
import {useSession} from '../services/session';

// With its range, a font is fetched only when a letter needs it.
const LATIN = {display: 'swap'} as const;
const DEVANAGARI = {...LATIN, unicodeRange: 'U+0900-097F, U+200C-200D, U+25CC'};
const GUJARATI = {...LATIN, unicodeRange: 'U+0A80-0AFF, U+200C-200D, U+25CC'};

const FONTS: [family: string, url: string, FontFaceDescriptors][] = [
  ['NotoSans-Regular', latin, LATIN],
  ['NotoSans-Bold', latinBold, LATIN],
  ['NotoSansDevanagari-Regular', devanagari, DEVANAGARI],
  ['NotoSansDevanagari-Bold', devanagariBold, DEVANAGARI],
  ['NotoSansGujarati-Regular', gujarati, GUJARATI],
  ['NotoSansGujarati-Bold', gujaratiBold, GUJARATI],
  ['Ionicons', ionicons, {display: 'block'}],
];

export function runInBrowser(
  App: ComponentType<{services: Services}>,
  services: Services,
): void {
  for (const [family, url, descriptors] of FONTS) {
    document.fonts.add(new FontFace(family, `url(${url})`, descriptors));
  }
  // Whoever signs in next starts at Home, not on the last user's screen.
  useSession.subscribe((now, before) => {
    if (before.profile && !now.profile) {
      window.history.replaceState(null, '', '/app/');
    }
  });
  AppRegistry.registerComponent('PumpSetu', () => App);
  AppRegistry.runApplication('PumpSetu', {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  });
}
