import {expect, type Page} from '@playwright/test';

import {distanceM} from '@/model/geo/sphere';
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

/** Waits until the page has the fix. A busy page is given only the newest of several. */
export const isReceived = (page: Page, {lat, lon}: LatLon) =>
  page.waitForFunction(
    ([latitude, longitude]) => {
      const seen = window as {coords?: GeolocationCoordinates; watch?: number};
      seen.watch ??= navigator.geolocation.watchPosition(
        ({coords}) => (seen.coords = coords),
      );
      const {coords} = seen;
      return coords?.latitude === latitude && coords.longitude === longitude;
    },
    [lat, lon],
    {polling: 10},
  );

const WALKING_M_PER_S = 1.3;
/** Well within the silence that the app reports as a lost signal. */
const REPEAT_MS = 5000;

/** Places this far apart through the corners, from after the first. */
export const stepsAlong = (corners: LatLon[], stepM: number) =>
  corners.slice(1).flatMap((to, leg) => {
    const from = corners[leg];
    const length = Math.round(distanceM(from, to) / stepM);
    return Array.from({length}, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * (step + 1)) / length,
      lon: from.lon + ((to.lon - from.lon) * (step + 1)) / length,
    }));
  });

/**
 * Allows location, and gives the means to move the browser's receiver. With
 * `keepsWalkingTime`, set before the page opens, each step moves the page's date
 * on as far as it takes to walk, and a walker who stands still is reported again.
 */
export const createWalker = async (
  page: Page,
  start: Stand,
  {keepsWalkingTime = false} = {},
) => {
  await page.context().grantPermissions(['geolocation']);
  const devTools = await page.context().newCDPSession(page);
  let last = start;
  let repeat: ReturnType<typeof setTimeout> | undefined;
  const send = async (stand: Stand) => {
    const {lat, lon, ele, accuracyM = 5} = stand;
    last = stand;
    clearTimeout(repeat);
    if (keepsWalkingTime) {
      repeat = setTimeout(
        () => !page.isClosed() && send(stand).catch(() => {}),
        REPEAT_MS,
      ).unref();
    }
    await devTools.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      altitude: ele,
      accuracy: accuracyM,
    });
  };
  if (keepsWalkingTime) {
    await page.addInitScript(`{
      const {now} = Date;
      Date.now = () => now() + Number(sessionStorage.walkedMs ?? 0);
      Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {get: Date.now});
    }`);
  }
  await send(start);
  let walkedMs = 0;
  const walk = async (
    stands: Stand[],
    hasArrived: (page: Page, stand: Stand) => Promise<unknown> = isShownAt,
  ) => {
    for (const stand of stands) {
      if (keepsWalkingTime) {
        clearTimeout(repeat);
        walkedMs += Math.round(
          (1000 * distanceM(last, stand)) / WALKING_M_PER_S,
        );
        await page.evaluate(`sessionStorage.walkedMs = ${walkedMs}`);
      }
      await send(stand);
      await hasArrived(page, stand);
    }
  };
  return {send, walk};
};

/** Call before the page opens. Headless browsers have no voices and no speaker. */
export const listenTo = async (page: Page) => {
  const heard = {phrases: [] as string[], alarms: 0};
  await page.exposeFunction(
    'hearPhrase',
    (text: string) => void heard.phrases.push(text),
  );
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
