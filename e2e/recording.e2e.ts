import fc from 'fast-check';

import {travel} from '@/model/geo/sphere';
import {button, onboard, openApp, openTab, TAKAO} from '@e2e/support/app';
import {expect, test} from '@e2e/support/test';
import {downloadedBy, importFile} from '@e2e/support/transfer';
import {
  createWalker,
  gpxOf,
  isShownAt,
  listenTo,
  metresIn,
  stepsAlong,
  stopRecording,
} from '@e2e/support/walking';

const north = (metres: number) => travel(TAKAO, 0, metres);

// None of this needs a map, and drawing one is most of the time.
test.beforeEach(({network}) => void (network.isCut = true));

test('with location denied, the banner shows and Record offers the settings @acceptance-12', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await onboard(page);
  await expect(page.getByRole('alert').getByText('Position off')).toBeVisible();

  await button(page, 'Record').click();
  await expect(page.getByRole('dialog', {name: 'Position off'})).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByTestId('notice')).toContainText('site settings');
  await expect(page.getByTestId('recording-badge')).toBeHidden();

  await createWalker(page, TAKAO);
  await expect(page.getByText('Position off')).toBeHidden();
  await isShownAt(page, TAKAO);
});

test('a 200 m walk through a receiver’s noise is saved within 5%, with its graph @acceptance-04', async ({
  page,
}) => {
  // A slow drift of about 2 m, and a jitter of up to 1 m on each fix.
  const chance = fc.sample(fc.noBias(fc.integer({min: -1000, max: 1000})), {
    seed: 4,
    numRuns: 500,
  });
  const next = () => chance.pop()! / 1000;
  let drift = [0, 0, 0];
  const stands = stepsAlong([TAKAO, north(200)], 4).map(place => {
    drift = drift.map(metres => 0.95 * metres + next());
    const [eastM, northM, upM] = drift.map(metres => metres + next());
    return {...travel(travel(place, 90, eastM), 0, northM), ele: 640 + 2 * upM};
  });
  const walker = await createWalker(
    page,
    {...TAKAO, ele: 640},
    {keepsWalkingTime: true},
  );
  await openApp(page, TAKAO);
  await button(page, 'Record').click();
  await expect(page.getByTestId('recording-badge')).toBeVisible();
  await expect(page.getByText('Waiting for GPS')).toBeHidden();
  await walker.walk(stands);
  await stopRecording(page);
  const distanceM = await metresIn(page, 'track-distance');
  expect(Math.abs(distanceM - 200)).toBeLessThanOrEqual(10);
  await expect(page.getByTestId('elevation-graph')).toBeVisible();
});

test('reloading at 20 seeded moments loses no kept fix', async ({page}) => {
  const walker = await createWalker(page, TAKAO);
  await openApp(page, TAKAO);
  await button(page, 'Record').click();
  await expect(page.getByTestId('notice')).toContainText('spare power');
  await expect(page.getByText('Waiting for GPS')).toBeHidden();

  const moments = fc.sample(
    fc.record({steps: fc.nat(2), inFlightMs: fc.nat(40)}),
    {seed: 12, numRuns: 20},
  );
  const walked = [north(0)];
  const next = () => walked[walked.push(north(walked.length * 8)) - 1];
  for (const {steps, inFlightMs} of moments) {
    await walker.walk(Array.from({length: steps}, next));
    // The page dies somewhere between this fix's arrival and its write.
    const inFlight = next();
    await walker.send(inFlight);
    await new Promise(resume => setTimeout(resume, inFlightMs));
    await page.reload();
    await expect(page.getByTestId('recording-badge')).toContainText(
      'Recording',
    );
    await isShownAt(page, inFlight);
  }

  await stopRecording(page);
  await button(page, /^Actions for Walk/).click();
  await button(page, 'Export').click();
  const {bytes} = await downloadedBy(page, () =>
    page.getByTestId('export-confirm').click(),
  );
  const gpx = bytes.toString();
  const saved = [...gpx.matchAll(/<trkpt lat="([^"]+)"/g)].map(([, lat]) =>
    Number(lat).toFixed(6),
  );
  expect([...new Set(saved)]).toEqual(walked.map(({lat}) => lat.toFixed(6)));
  expect(gpx.match(/<trkseg>/g)?.length).toBeGreaterThan(10);
});

test('a pause draws no line, a stray Stop or an error in a screen stops nothing, and poor fixes are reported', async ({
  page,
}) => {
  const walker = await createWalker(page, TAKAO);
  await openApp(page, TAKAO);
  await button(page, 'Record').click();
  await expect(page.getByTestId('recording-badge')).toBeVisible();
  await expect(page.getByText('Waiting for GPS')).toBeHidden();
  await walker.walk([15, 30].map(north));
  await button(page, 'Stop').click();
  await button(page, 'Cancel').click();
  await walker.walk([45, 60].map(north));
  await button(page, 'Pause').click();
  await expect(page.getByTestId('recording-badge')).toContainText('Paused');
  await walker.walk([75, 90].map(north));
  await button(page, 'Resume').click();
  await expect(page.getByTestId('recording-badge')).toContainText('Recording');
  await expect(page.getByText('Waiting for GPS')).toBeHidden();
  await walker.walk([110, 130].map(north));
  expect(await metresIn(page, 'live-distance')).toBe(100);

  // The panel pads its minutes, so its next render throws.
  await page.evaluate(`{
    const {padStart} = String.prototype;
    String.prototype.padStart = () => { throw new Error('A fault'); };
    window.mend = () => void (String.prototype.padStart = padStart);
    navigator.geolocation.watchPosition(at => (window.latest = at.coords.latitude));
  }`);
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  for (const place of [152, 174, 152, 130].map(north)) {
    await walker.send(place);
    await page.waitForFunction(`window.latest === ${place.lat}`);
  }
  await page.evaluate('mend()');
  await button(page, 'Try again').click();
  await expect(page.getByTestId('live-distance')).toHaveText('188 m');

  await walker.walk([120, 110, 100].map(m => ({...north(m), accuracyM: 80})));
  await expect(page.getByText('GPS is too weak')).toBeVisible();
  await stopRecording(page);
  expect(await metresIn(page, 'track-distance')).toBe(188);

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Fault log').click();
  const {bytes} = await downloadedBy(page, () =>
    button(page, 'Share the log').click(),
  );
  expect(bytes.toString()).toMatch(/Error: A fault\nat /);
});

test('a simulated walk needs no permission, speaks, and is labelled', async ({
  page,
}) => {
  const heard = await listenTo(page);
  await openApp(page, TAKAO);
  await openTab(page, 'Data');
  const corner = north(70);
  await importFile(
    page,
    gpxOf('Plan', [TAKAO, corner, travel(corner, 90, 60)]),
  );
  await button(page, 'Plan').click();
  await button(page, 'Simulate a walk').click();

  await expect(page.getByText('You have arrived')).toBeVisible({
    timeout: 240_000,
  });
  await expect(page.getByTestId('recording-badge')).toBeHidden();
  expect(heard.phrases).toEqual([
    'Turn right in 30 metres.',
    'You have arrived.',
  ]);
  await openTab(page, 'Data');
  await button(page, /^Simulated walk/).click();
  await expect(page.getByText('nobody walked this track')).toBeVisible();
  expect(await metresIn(page, 'track-distance')).toBeCloseTo(130, -1);
});
