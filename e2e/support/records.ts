import type {Page} from '@playwright/test';

import {button, expect, openApp, TAKAO, withMap} from '@e2e/support/app';

/** A place this many thousandths of a degree from Takao's summit. */
export const near = (east: number, north: number) => ({
  lat: TAKAO.lat + north / 1000,
  lon: TAKAO.lon + east / 1000,
});

/** Twenty minutes from 09:00 in Japan, with nothing from 09:04 to 09:10. */
export const WALK = {
  name: 'walk.gpx',
  content: `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="35.6262" lon="139.2436"><name>高尾山 hut</name></wpt>
    <trk><name>Ridge</name><trkseg>${[0, 2, 4, 10, 12, 14, 16, 18, 20]
      .map(minute => {
        const {lat, lon} = near(minute - 10, Math.sin(minute / 3) * 3);
        const time = new Date(Date.UTC(2026, 4, 3, 0, minute)).toISOString();
        return `<trkpt lat="${lat}" lon="${lon}"><ele>${500 + minute}</ele><time>${time}</time></trkpt>`;
      })
      .join('')}</trkseg></trk></gpx>`,
};

export const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true}).first().click();

export const act = async (page: Page, item: string, action: string) => {
  await button(page, `Actions for ${item}`).click();
  await inDialog(page, action).click();
};

export const submit = async (page: Page, label: string, text: string) => {
  const field = page.getByRole('dialog').getByLabel(label, {exact: true});
  await field.fill(text);
  await field.press('Enter');
};

/** The names in the tree, top first, with a space for each level of depth. */
export const expectTree = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      page.locator('[data-testid=data-row]:visible').evaluateAll(rows =>
        rows
          .map(row => ({
            box: row.getBoundingClientRect(),
            name: row.firstElementChild!.ariaLabel,
          }))
          .sort((a, b) => a.box.top - b.box.top)
          .map(({box, name}) => ' '.repeat(box.left / 16) + name),
      ),
    )
    .toEqual(names);

export const featuresIn = (page: Page, source: string) =>
  withMap(
    page,
    async (map, id) => (await map.getSource(id)?.getData())?.features ?? [],
    source,
  ) as Promise<any[]>;

export const expectOnMap = (page: Page, labels: string[]) =>
  expect
    .poll(async () =>
      (await featuresIn(page, 'records')).map(f => f.properties.label).sort(),
    )
    .toEqual(labels);

/** On an agency map, since terrain is slow to draw on a software GPU. */
export const openPlainly = async (page: Page, view = TAKAO) => {
  await page.addInitScript(
    () => (localStorage['state.1.layers'] ??= '{"baseId": "gsi-std"}'),
  );
  await openApp(page, view);
};

export const putAwayAndTakeOut = (page: Page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
