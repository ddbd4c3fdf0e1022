import {File} from 'expo-file-system';

import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {PbfReader} from 'pbf';

import {tileKey, tilesIn} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {viewportOf} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';

export const SCREEN = {width: 200, height: 200};

type Source = {
  props: any;
  answers: Map<string, Uint8Array | null>;
  isLoaded?: boolean;
};
type Layer = {
  id: string;
  source?: string;
  type: string;
  style?: any;
  sourceLayerID?: string;
};

const demand = (holds: unknown, message: string) => {
  if (!holds) throw new Error(`Mapbox: ${message}`);
};

/**
 * Mapbox's rules: a source's props are read once, a tile's file is asked for
 * once, ids are unique, and a layer goes where it is told when it is added.
 * A map has one terrain, which is flat until its source has loaded, and a
 * source loads only while something uses it.
 */
export class FakeMapEngine {
  static open: FakeMapEngine[] = [];

  sources = new Map<string, Source>();
  layers: Layer[];
  terrain?: string;
  /** The times that raised ground has fallen flat. */
  groundDrops = 0;
  isGroundRaised = false;
  images: Record<string, {url: string}> = {};
  /** What a press finds, by the end of a layer's id. */
  pressed: Record<string, object> = {};
  glyphs: string;
  camera: Camera = {lat: 0, lon: 0, zoom: 0, bearing: 0, pitch: 0};
  private isClosed = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(public props: any) {
    const style = JSON.parse(props.styleJSON);
    demand(validateStyleMin(style).length === 0, 'invalid style');
    this.layers = style.layers;
    this.glyphs = style.glyphs;
  }

  /** What the screen has for a tile: the file of the topmost layer of a type. */
  shown = (tile: TileId, type = 'raster') =>
    this.layers
      .filter(layer => layer.type === type)
      .map(({source}) => this.sources.get(source!)?.answers.get(tileKey(tile)))
      .findLast(Boolean);

  tilesInView = (maxZoom = 22, isVector = false) =>
    tilesIn(
      viewportOf({...this.camera, pitch: 0}, SCREEN).bounds,
      Math.min(
        maxZoom,
        isVector
          ? Math.floor(this.camera.zoom)
          : Math.round(this.camera.zoom + 1),
      ),
    );

  move(change: Partial<Camera>, isGestureActive = true) {
    demand(Object.values(change).every(Number.isFinite), 'camera not finite');
    const {lat, lon, zoom, bearing, pitch} = Object.assign(this.camera, change);
    this.render();
    this.props.onCameraChanged({
      properties: {center: [lon, lat], zoom, heading: bearing, pitch},
      gestures: {isGestureActive},
    });
  }

  addSource(props: any) {
    demand(!this.sources.has(props.id), `source ${props.id} exists`);
    this.sources.set(props.id, {props, answers: new Map()});
    this.render();
    return () => {
      this.sources.delete(props.id);
      this.checkGround();
    };
  }

  setTerrain(sourceId?: string) {
    demand(!sourceId || this.sources.has(sourceId), 'no such source');
    this.terrain = sourceId;
    this.checkGround();
    this.render();
  }

  featuresOf(layerId: string) {
    demand(
      this.layers.some(({id}) => id === layerId),
      `no layer ${layerId}`,
    );
    return Object.entries(this.pressed)
      .filter(([name]) => layerId.includes(`${name}@`))
      .map(([, feature]) => feature);
  }

  /** A label as it is drawn: a character with no glyph is left out. */
  lettering = (text: string) =>
    [...text]
      .map(character => {
        if (/[\u4e00-\u9fff\uac00-\ud7af]/.test(character)) return character;
        const glyph = this.glyphOf(character.charCodeAt(0));
        if (!glyph) return '';
        // No font has the private-use characters, so theirs is the stand-in.
        return glyph === this.glyphOf(0xe000) ? '□' : character;
      })
      .join('');

  private glyphOf(id: number) {
    const first = id - (id % 256);
    const uri = this.glyphs
      .replace('{fontstack}', 'NotoSans')
      .replace('{range}', `${first}-${first + 255}`);
    demand(new File(uri).exists, 'a missing range holds up its whole source');
    const bitmaps = new Map<number, string>();
    const readGlyph = (field, glyph, reader) => {
      if (field === 1) glyph.id = reader.readVarint();
      if (field === 2) glyph.bitmap = reader.readBytes().join();
    };
    const readStack = (field, _, reader) => {
      const glyph = field === 3 && reader.readMessage(readGlyph, {});
      if (glyph) bitmaps.set(glyph.id, glyph.bitmap ?? 'space');
    };
    new PbfReader(new File(uri).bytesSync()).readFields(
      (_, __, reader) => reader.readMessage(readStack, null),
      null,
    );
    return bitmaps.get(id);
  }

  private checkGround() {
    const isRaised = !!this.sources.get(this.terrain!)?.isLoaded;
    if (this.isGroundRaised && !isRaised) this.groundDrops++;
    this.isGroundRaised = isRaised;
  }

  addLayer(layer: Layer, belowId: string) {
    const indexOf = (id: string) => this.layers.findIndex(one => one.id === id);
    demand(indexOf(layer.id) < 0, `layer ${layer.id} exists`);
    demand(indexOf(belowId) >= 0, `no layer ${belowId}`);
    const isVector = this.sources.get(layer.source!)?.props.type === 'vector';
    demand(
      !isVector || layer.sourceLayerID,
      `${layer.id} needs a source layer`,
    );
    this.layers.splice(indexOf(belowId), 0, layer);
    return () => void this.layers.splice(indexOf(layer.id), 1);
  }

  close() {
    this.isClosed = true;
    clearTimeout(this.timer);
    FakeMapEngine.open = FakeMapEngine.open.filter(one => one !== this);
  }

  private render() {
    if (this.isClosed) return;
    for (const {props, answers} of this.sources.values()) {
      if (!props.tileUrlTemplates) continue;
      const isVector = props.type === 'vector';
      demand(
        isVector || props.tileSize === 256,
        'tiles are 512 points unless told',
      );
      for (const tile of this.tilesInView(props.maxZoomLevel, isVector)) {
        const key = tileKey(tile);
        if (answers.has(key)) continue;
        const file = new File(
          props.tileUrlTemplates[0].replace('{z}/{x}/{y}', key),
        );
        answers.set(key, file.exists ? file.bytesSync() : null);
      }
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      for (const [id, source] of this.sources) {
        source.isLoaded ||=
          id === this.terrain || this.layers.some(one => one.source === id);
      }
      this.checkGround();
      this.props.onMapIdle();
    }, 20);
  }
}
