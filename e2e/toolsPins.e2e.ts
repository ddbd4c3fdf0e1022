import {
  button,
  mapIsDrawn,
  mapOf,
  moveMap,
  openTab,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {markedPlace, openPlainMap, pinsOf} from '@e2e/support/tools';
import {importFile} from '@e2e/support/transfer';

needsSharedData();

const HUT = {lat: 35.6291, lon: 139.2401};

test('a tap snaps to a saved point, a pin can be dragged, and a double tap only zooms', async ({
  page,
}) => {
  await openPlainMap(page, TAKAO);
  await openTab(page, 'Data');
  const content = `<gpx><wpt lat="${HUT.lat}" lon="${HUT.lon}"><name>Hut</name></wpt></gpx>`;
  await importFile(page, {name: 'hut.gpx', content});
  await openTab(page, 'Map');
  await openTool(page, 'Profile');
  await moveMap(page, TAKAO);

  // Sent in one go, since a slow machine could part the two clicks.
  await withMap(page, map => {
    for (const type of ['click', 'click', 'dblclick']) {
      const at = {clientX: 80, clientY: 380, bubbles: true};
      map.getCanvas().dispatchEvent(new MouseEvent(type, at));
    }
  });
  await expect.poll(() => withMap(page, map => map.getZoom())).toBe(14);
  await moveMap(page, TAKAO);

  // On the teardrop, 110 m from the point. Had the double tap counted, this were B.
  await pressMap(page, {lat: HUT.lat + 0.0009, lon: HUT.lon + 0.0005});
  const pin = pinsOf(page);
  await expect(pin).toHaveAttribute('aria-label', /^Pin A: Hut, \d{3}\.\d m$/);
  await expect.poll(() => markedPlace(page, 'A')).toEqual([HUT.lon, HUT.lat]);

  const target = {x: 280, y: 400};
  await mapIsDrawn(page);
  await pin.dragTo(mapOf(page), {targetPosition: target});
  await expect(pin).toHaveAttribute('aria-label', /^Pin A: \d{3}\.\d m$/);
  const drawnAt = await withMap(
    page,
    (map, at) => ({...map.project(at)}),
    await markedPlace(page, 'A'),
  );
  expect(drawnAt).toEqual({
    x: expect.closeTo(target.x, -0.5),
    y: expect.closeTo(target.y, -0.5),
  });
  expect(await withMap(page, map => map.getCenter().lng)).toBeCloseTo(
    TAKAO.lon,
    6,
  );
  await button(page, 'Remove the last point').click();
  await expect(pin).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a double tap only zooms, and a single tap leaves a pin', async ({
    page,
  }) => {
    await openPlainMap(page, TAKAO);
    await openTool(page, 'Profile');
    await moveMap(page, TAKAO);
    // Sent in one go. A busy page gets the first touch's click last of all.
    const doubleTap = (order: number[]) =>
      withMap(
        page,
        (map, turns: number[]) => {
          const target = map.getCanvas();
          const at = {
            clientX: 80,
            clientY: 380,
            bubbles: true,
            cancelable: true,
          };
          const finger = [new Touch({...at, identifier: 0, target})];
          const touch = () => [
            new TouchEvent('touchstart', {
              ...at,
              touches: finger,
              changedTouches: finger,
            }),
            new TouchEvent('touchend', {...at, changedTouches: finger}),
          ];
          const events = [...touch(), new MouseEvent('click', at), ...touch()];
          for (const turn of turns) target.dispatchEvent(events[turn]);
        },
        order,
      );
    await doubleTap([0, 1, 2, 3, 4]);
    await expect.poll(() => withMap(page, map => map.getZoom())).toBe(14);
    await moveMap(page, TAKAO);
    await doubleTap([0, 1, 3, 4, 2]);
    await moveMap(page, TAKAO);

    await mapOf(page).tap();
    await expect(page.getByRole('img', {name: 'Pin A:'})).toBeVisible();
    await expect
      .poll(async () => (await markedPlace(page, 'A'))?.[0])
      .toBeCloseTo(TAKAO.lon, 2);
    await expect(pinsOf(page)).toHaveCount(1);
  });
});
