import type {Page} from '@playwright/test';
import axe from 'axe-core';
import {findLayoutFaults} from './layoutFaults';

const RAW_TEXT_PATTERNS = {
  'Untranslated key': /(^|\s)[a-z]+\.[a-zA-Z]{2,}|\{\{/,
  'Raw enum value':
    /\b[a-z]+(_[a-z_]+|[A-Z][a-z]+)\b|^(open|assigned|accepted|inspected|closed|cancelled|active|expired|void|sold|registered|draft|submitted|approved|rejected|dispatched|received|due|paid|ss|upi)$/,
  'Database ID': /[0-9a-f]{8}-[0-9a-f]{4}-/,
  'Unformatted value':
    /\b(undefined|null|NaN|Infinity)\b|\[object |\d{4}-\d\d-\d\dT/,
};

/** These screens show login IDs or a file's column names, which resemble enum values. */
const IDENTIFIER_SCREENS = /\/admin\/(users|imports|change-log)/;

async function findRawText(page: Page): Promise<string[]> {
  const segments = (await page.locator('body').innerText()).split(/\n| · /);
  const showsIdentifiers = IDENTIFIER_SCREENS.test(page.url());
  return Object.entries(RAW_TEXT_PATTERNS)
    .filter(([name]) => name !== 'Raw enum value' || !showsIdentifiers)
    .flatMap(([name, pattern]) =>
      segments
        .filter(segment => pattern.test(segment))
        .map(segment => `${name}: ${segment}`),
    );
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const violations = await page.evaluate(async () => {
    const pageAxe = (window as unknown as {axe: typeof axe}).axe;
    return (await pageAxe.run({resultTypes: ['violations']})).violations;
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `axe ${id}: ${nodes[0]?.html}`);
}

/** Call it before the page loads. */
export async function installAxe(page: Page) {
  await page.addInitScript(axe.source);
}

/** Describes each fault of the visible screen. */
export async function findScreenFaults(page: Page): Promise<string[]> {
  return [
    ...(await page.evaluate(findLayoutFaults)),
    ...(await findRawText(page)),
    ...(await findAxeViolations(page)),
  ];
}
