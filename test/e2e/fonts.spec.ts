import type {Locator} from '@playwright/test';
import {expect, signIn, test, text} from './support/fixtures';

/** Lists the fonts with which Chromium rendered the element, marking those that are not bundled. */
async function listRenderedFonts(locator: Locator) {
  await locator.evaluate(element =>
    Object.assign(window, {fontProbe: element}),
  );
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const {result} = await session.send('Runtime.evaluate', {
    expression: 'fontProbe',
  });
  const node = await session.send('DOM.requestNode', {
    objectId: result.objectId!,
  });
  const {fonts} = await session.send('CSS.getPlatformFontsForNode', node);
  return fonts.map(font =>
    font.isCustomFont ? font.postScriptName : 'system font',
  );
}

test('Gujarati text and input use the bundled font in the English app', async ({
  page,
  backend,
}) => {
  await backend.createPart({name: 'ઇમ્પેલર'});
  await signIn(page, await backend.createUser('dealer'), 'catalog?tab=parts');
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('ઇમ્પેલર');
  await expect
    .poll(() => listRenderedFonts(searchBox))
    .toEqual(['NotoSansGujarati-Regular']);
  await expect
    .poll(() => listRenderedFonts(text(page, 'ઇમ્પેલર')))
    .toEqual(['NotoSansGujarati-Bold']);
});
