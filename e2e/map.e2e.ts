import {tileKey} from '@/model/geo/mercator';
import {coverOf} from '@/model/staging/cover';
import {
  button,
  FUJI,
  hatchShare,
  linkTo,
  mapIsDrawn,
  mapOf,
  moveMap,
  onboard,
  openApp,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';

const cameraOf = page =>
  withMap(page, map => ({...map.getCenter(), zoom: map.getZoom()}));

test('a link opens its place, and a second tab waits, then opens where the map was left', async ({
  page,
  context,
  network,
}) => {
  network.isCut = true;
  await page.goto(linkTo(FUJI));
  await onboard(page);
  await mapIsDrawn(page);
  expect(await cameraOf(page)).toEqual({
    lat: FUJI.lat,
    lng: FUJI.lon,
    zoom: 13,
  });
  expect(await hatchShare(page)).toBeGreaterThan(0.05);

  await moveMap(page, {lat: 47.25, lon: 11.5, zoom: 9});
  await expect(page.getByRole('img', {name: 'Scale: 10 km'})).toBeVisible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await mapIsDrawn(second);
  expect(await cameraOf(second)).toEqual({lat: 47.25, lng: 11.5, zoom: 9});
});

test('the map follows the position until it is dragged', async ({
  page,
  context,
  network,
}) => {
  network.isCut = true;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 35.6,
    longitude: 139.2,
    accuracy: 20,
  });
  await openApp(page, FUJI);
  const follow = page.getByRole('switch', {name: 'Follow my position'});
  await follow.click();
  await expect
    .poll(async () => (await cameraOf(page)).lat)
    .toBeCloseTo(35.6, 5);
  await context.setGeolocation({
    latitude: 35.6001,
    longitude: 139.2,
    accuracy: 20,
  });
  await expect
    .poll(async () => (await cameraOf(page)).lat)
    .toBeCloseTo(35.6001, 5);
  await mapIsDrawn(page);
  expect(
    await withMap(page, map =>
      map
        .queryRenderedFeatures(map.project(map.getCenter()))
        .map(({layer}) => layer.id),
    ),
  ).toEqual(expect.arrayContaining(['position-dot', 'position-accuracy']));

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(160, 340, {steps: 4});
  await page.mouse.up();
  await expect(follow).not.toBeChecked();
});

test('a press on the head of a pin opens its point, even after the GPU is lost', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openApp(page, FUJI);
  await pressMap(page, FUJI, 800);
  await expect(button(page, 'Edit on map')).toBeVisible();
  await button(page, 'Back').click();
  await expect(mapOf(page)).toBeVisible();
  await withMap(page, map => {
    const gl = map.getCanvas().getContext('webgl2');
    gl.getExtension('WEBGL_lose_context').loseContext();
    return map.once('remove').then(() => {});
  });
  await mapIsDrawn(page);
  const head = await withMap(page, map => {
    const {x, y} = map.project(map.getCenter());
    return {x, y: y - 26};
  });
  await expect
    .poll(() =>
      withMap(
        page,
        (map, {x, y}) =>
          map.queryRenderedFeatures([x, y]).map(({layer}) => layer.id),
        head,
      ),
    )
    .toEqual(['records-teardrop']);
  await mapOf(page).click({position: head});
  await expect(page.getByText(/^54S TE 935\d\d 154\d\d$/)).toBeVisible();
});

test('staging would have written every tile that the engine asks for', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openApp(page, TAKAO);
  await mapIsDrawn(page);
  const asked = await withMap(page, async map => {
    const requests: any[] = [];
    map.on('sourcedataloading', ({tile, source}) => {
      if (!tile || !['raster', 'vector'].includes(source.type)) return;
      // Past a vector source's last zoom, the engine cuts up that zoom's tile.
      const last = Math.min(source.maxzoom, tile.tileID.canonical.z);
      const {z, x, y} = tile.tileID.scaledTo(last).canonical;
      const {lat, lng} = map.getCenter().wrap();
      const view = {
        lat,
        lon: lng,
        zoom: map.getZoom(),
        bearing: map.getBearing(),
        pitch: 0,
      };
      const zooms = {minZoom: source.minzoom, maxZoom: source.maxzoom};
      const staged = {type: source.type, ...zooms, painter: zooms};
      requests.push({tile: {z, x, y}, view, staged});
    });
    for (let step = 0; step < 60; step++) {
      map.jumpTo({
        center: [
          step < 50 ? 139.2 + step / 300 : 179.99 + (step - 55) / 100,
          35.6 + Math.sin(step) / 99,
        ],
        zoom: 13 + 4 * Math.sin(step / 5),
        bearing: step * 23,
      });
      map.redraw();
    }
    return requests;
  });
  const size = (await mapOf(page).boundingBox())!;
  const unstaged = asked.filter(({tile, view, staged}) => {
    const cover = coverOf({...size, ...view}, staged);
    return !cover.some(each => tileKey(each.tile) === tileKey(tile));
  });
  expect(asked.length).toBeGreaterThan(200);
  expect(asked.some(({staged}) => staged.type === 'vector')).toBe(true);
  expect(unstaged).toEqual([]);
});

test.describe('on real ground', () => {
  needsSharedData();

  test('the grid is labelled, and 3D lifts the map to its real height', async ({
    page,
  }) => {
    await openApp(page, {...FUJI, zoom: 12});
    await page.getByRole('switch', {name: 'MGRS grid'}).click();
    await expect
      .poll(() =>
        withMap(page, map =>
          map
            .queryRenderedFeatures({layers: ['grid-labels']})
            .map(({properties}) => properties.label),
        ),
      )
      // Fuji's summit is 54S TE 935 154.
      .toEqual(expect.arrayContaining(['54S TE', '93', '15']));

    // A tilted view draws many tiles, so it gets a small window.
    await page.setViewportSize({width: 360, height: 400});
    await openTool(page, '3D');
    await expect(button(page, 'Turn left')).toBeVisible();
    await mapIsDrawn(page);
    await expect
      .poll(() =>
        withMap(page, (map, at) => map.queryTerrainElevation(at), [
          FUJI.lon,
          FUJI.lat,
        ]),
      )
      .toBeGreaterThan(3650);
  });
});
