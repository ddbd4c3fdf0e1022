import {centimetresOf, wordsOf} from '@/model/elevation/heightGrid';
import {tileAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {DEFAULT_LOOK} from '@/model/relief/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {createMirrorElevation} from '@testing/mirrorElevation';
import {describeShared} from '@testing/sharedData';

const TRUE_ZOOM = 14;

/** The last input of the land's pass, which a pass of water may follow. */
const slopesIn = ({inputs}: ShadedPicture): Picture =>
  inputs.length > 2
    ? inputs[inputs.length - 1].picture
    : slopesIn(inputs[0].picture as ShadedPicture);

/** The degrees that a tile is classed by, at a cell of `TRUE_ZOOM`. */
const slopesOf = async (tile: TileId) => {
  const look = {...DEFAULT_LOOK, style: 'slope'} as const;
  const {picture} = await createTerrainPainter(
    await createMirrorElevation(),
    look,
    null,
  ).paint(tile, {scale: 1});
  const slopes = await (
    await createCpuDrawing()
  ).toPixels(slopesIn(picture as ShadedPicture));
  const [words, inset] = [wordsOf(slopes), (slopes.width - 256) / 2];
  const within = (cell: number) =>
    inset + ((cell >> (TRUE_ZOOM - tile.z)) & 255);
  return (x: number, y: number) =>
    centimetresOf(words[within(y) * slopes.width + within(x)]) / 100;
};

describeShared()('slope classes on real ground', () => {
  it.each([
    ['Kitadake', {lat: 35.674, lon: 138.239}],
    ['Takao', {lat: 35.6252, lon: 139.2436}],
  ])('mark the 40° faces of %s when zoomed out', async (_, place) => {
    const tile = tileAt(place, TRUE_ZOOM);
    const trueAt = await slopesOf(tile);
    const faces = Array.from({length: 256 * 256}, (__, at) => [
      tile.x * 256 + (at & 255),
      tile.y * 256 + (at >> 8),
    ]).filter(([x, y]) => trueAt(x, y) >= 40);
    expect(faces.length).toBeGreaterThan(1000);

    for (const z of [13, 11, 9]) {
      const shownAt = await slopesOf(tileAt(place, z));
      const unmarked = faces.filter(([x, y]) => shownAt(x, y) < 30);
      expect(unmarked.length / faces.length).toBeLessThan(0.01);
    }
  });

  it('leave a plain clear when zoomed out', async () => {
    const tile = tileAt({lat: 35.7, lon: 139.7}, 11);
    const shownAt = await slopesOf(tile);
    const step = 2 ** (TRUE_ZOOM - tile.z);
    const marked = Array.from({length: 256 * 256}, (_, at) =>
      shownAt((at & 255) * step, (at >> 8) * step),
    ).filter(degrees => degrees >= 30);
    expect(marked.length / 256 ** 2).toBeLessThan(0.01);
  });
});
