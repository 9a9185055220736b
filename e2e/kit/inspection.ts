import AxeBuilder from '@axe-core/playwright';
import type { CDPSession, Page, ViewportSize } from '@playwright/test';

import { expect } from '.';

const USUAL = { width: 390, height: 844 };
const SMALLEST = { width: 320, height: 568 };
/** Names a folder, to keep a picture of every stop in each theme and size. */
const PICTURES = process.env.TOUR_PICTURES;

/** Every host that the page contacts from now on. */
export function watchHosts(page: Page): Set<string> {
  const hosts = new Set<string>();
  const note = (contact: { url(): string }) => {
    const { host } = new URL(contact.url());
    if (host) hosts.add(host);
  };
  page.context().on('request', note);
  page.on('websocket', note);
  return hosts;
}

async function seriousFaults(axe: AxeBuilder): Promise<string[]> {
  // The legacy mode differs only for frames, and opens no second page for each scan.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`));
}

/** Runs in the page: words that are cut off or split, and content left with no room to scroll in. */
function layoutFaults(): string[] {
  const LEAST_ROOM = 160;
  const front = [...document.querySelectorAll('[aria-modal], main')]
    .filter((layer) => layer.checkVisibility({ visibilityProperty: true }))
    .at(-1);
  if (!front) return ['no screen is in front'];
  const faults: string[] = [];
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const isOnlySpoken = (text.parentElement?.getBoundingClientRect().width ?? 0) <= 1;
    if (isOnlySpoken || text.parentElement?.closest('[aria-hidden="true"], textarea')) continue;
    const box = text.parentElement?.closest('button, [tabindex], main')?.getBoundingClientRect();
    // Longer words than these may have to be split.
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(/\b\w{1,10}\b/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, second] = range.getClientRects();
      if (second) faults.push(`split: ${word}`);
      else if (first && box && (first.left < box.left - 1 || first.right > box.right + 1))
        faults.push(`cut off: ${word}`);
    }
  }
  for (const part of front.querySelectorAll('div')) {
    const { scrollHeight, clientHeight, textContent } = part;
    if (clientHeight >= LEAST_ROOM || scrollHeight <= clientHeight + 1) continue;
    if (getComputedStyle(part).overflowY === 'auto')
      faults.push(`${clientHeight} high: ${textContent.slice(0, 30)}`);
  }
  return faults;
}

const browserSettings = new WeakMap<Page, CDPSession>();

/** Changes the browser's own text size, as a member would, so that media queries follow too. */
async function setLook(page: Page, viewport: ViewportSize, standard: number): Promise<void> {
  const settings = browserSettings.get(page) ?? (await page.context().newCDPSession(page));
  browserSettings.set(page, settings);
  await settings.send('Page.setFontSizes', { fontSizes: { standard } });
  await page.setViewportSize(viewport);
  await expect(page.locator('html')).toHaveCSS('font-size', `${standard}px`);
}

/** 320 wide, with 200% text. */
export const squeeze = (page: Page): Promise<void> => setLook(page, SMALLEST, 32);

/** Scans what is in front in both themes, then measures it at 320 wide with 200% text. */
export async function inspect(page: Page, name: string): Promise<void> {
  const picture = (look: string) =>
    PICTURES && page.screenshot({ path: `${PICTURES}/${look}/${name}.png` });

  expect.soft(await seriousFaults(new AxeBuilder({ page })), `${name}, light`).toEqual([]);
  await picture('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  const colours = new AxeBuilder({ page })
    .withTags('cat.color')
    .disableRules('color-contrast-enhanced');
  expect.soft(await seriousFaults(colours), `${name}, dark`).toEqual([]);
  await picture('dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await squeeze(page);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(layoutFaults), { message: `${name}, large text`, timeout: 2000 })
    .toEqual([]);
  if (PICTURES) await page.waitForTimeout(300);
  await picture('large');
  await setLook(page, USUAL, 16);
  await expect(page).toHaveTitle('Companion');
}
