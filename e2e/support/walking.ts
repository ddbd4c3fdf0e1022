import {expect, type Page} from '@playwright/test';

import type {LatLon} from '@/model/geo/types';
import {button, mapOf, withMap} from '@e2e/support/app';

type Stand = LatLon & {ele?: number; accuracyM?: number};

/** Waits until the map shows the walker there, which it does once the fix is on disk. */
export const isShownAt = async (page: Page, {lat, lon}: LatLon) => {
  await expect(mapOf(page)).toHaveAttribute('data-ready', 'true');
  const dot = () =>
    withMap(page, map =>
      map
        .getStyle()
        .sources.position?.data.features.find(
          (feature: any) => feature.properties.part === 'dot',
        ),
    );
  await expect
    .poll(async () => (await dot())?.geometry.coordinates, {intervals: [20]})
    .toEqual([lon, lat]);
};

/** Allows location, and gives the means to move the browser's receiver. */
export const createWalker = async (page: Page, start: Stand) => {
  await page.context().grantPermissions(['geolocation']);
  const devTools = await page.context().newCDPSession(page);
  const send = ({lat, lon, ele, accuracyM = 5}: Stand) =>
    devTools.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      altitude: ele,
      accuracy: accuracyM,
    });
  await send(start);
  const walk = async (stands: Stand[]) => {
    for (const stand of stands) {
      await send(stand);
      await isShownAt(page, stand);
    }
  };
  return {send, walk};
};

/** Call before the page opens. Headless browsers have no voices and no speaker. */
export const listenTo = async (page: Page) => {
  const heard = {phrases: [] as string[], alarms: 0};
  await page.exposeFunction('hearPhrase', (text: string) => {
    // On a slow machine the fixes of a test come far enough apart for this.
    if (text !== 'GPS signal lost.') heard.phrases.push(text);
  });
  await page.exposeFunction('hearAlarm', () => void heard.alarms++);
  await page.addInitScript(`
    speechSynthesis.speak = phrase => {
      hearPhrase(phrase.text);
      phrase.dispatchEvent(new Event('end'));
    };
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => hearAlarm());
    };
  `);
  return heard;
};

export const gpxOf = (name: string, places: Stand[]) => ({
  name: `${name}.gpx`,
  content: `<gpx><trk><name>${name}</name><trkseg>${places
    .map(({lat, lon}) => `<trkpt lat="${lat}" lon="${lon}"/>`)
    .join('')}</trkseg></trk></gpx>`,
});

export const stopRecording = async (page: Page) => {
  await button(page, 'Stop').click();
  await button(page, 'Stop and save').click();
};

/** The metres in a figure such as "203 m". */
export const metresIn = async (page: Page, testId: string) => {
  const figure = page.getByTestId(testId);
  await expect(figure).toHaveText(/^\d+ m/);
  return parseInt(await figure.innerText(), 10);
};
