import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import {View} from 'react-native';

import {FakeMapEngine} from '@testing/fakeMapEngine';

const {transformStyle} = jest.requireActual(
  `${process.cwd()}/node_modules/@rnmapbox/maps/src/utils/StyleValue`,
);

export const account = {token: '', sendsTelemetry: true};

export const setAccessToken = async (token: string) =>
  void (account.token = token);

export const setTelemetryEnabled = (isOn: boolean) =>
  void (account.sendsTelemetry = isOn);

const Engine = createContext<FakeMapEngine>(null!);
const SourceId = createContext<string | undefined>(undefined);

/** Runs on mount alone: later props never reach the engine. */
const useOnce = (attach: (engine: FakeMapEngine) => void | (() => void)) => {
  const engine = useContext(Engine);
  const [first] = useState(() => attach);
  useEffect(() => first(engine), [first, engine]);
};

export const MapView = ({ref, children, ...props}: any) => {
  if (!account.token) throw new Error('Mapbox: no access token');
  const [engine] = useState(() => new FakeMapEngine(props));
  useEffect(() => void Object.assign(engine, {props}));
  useEffect(() => {
    FakeMapEngine.open.push(engine);
    return () => engine.close();
  }, [engine]);
  useImperativeHandle(ref, () => ({
    queryRenderedFeaturesInRect: async (_rect, _filter, layerIds) => ({
      features: layerIds.flatMap(id => engine.featuresOf(id)),
    }),
  }));
  return (
    <View testID={props.testID}>
      <Engine value={engine}>{children}</Engine>
    </View>
  );
};

const changeOf = ({centerCoordinate, zoomLevel, heading, pitch}: any) => {
  const [lon, lat] = centerCoordinate ?? [];
  const change = {lon, lat, zoom: zoomLevel, bearing: heading, pitch};
  return Object.fromEntries(
    Object.entries(change).filter(([, value]) => value !== undefined),
  );
};

export const Camera = ({ref, defaultSettings}: any) => {
  const engine = useContext(Engine);
  useOnce(() => engine.move(changeOf(defaultSettings), false));
  useImperativeHandle(ref, () => ({
    setCamera: (stop: unknown) => engine.move(changeOf(stop), false),
  }));
  return null;
};

/** A native source is added to the style before its layers are. */
const Attach = (props: any) => {
  useOnce(engine => engine.addSource(props));
  return null;
};

const Source = ({children, ...props}: any) => {
  return (
    <SourceId value={props.id}>
      <Attach {...props} />
      {children}
    </SourceId>
  );
};

export {
  Source as RasterDemSource,
  Source as RasterSource,
  Source as ShapeSource,
};

export const VectorSource = (props: any) => <Source {...props} type="vector" />;

/** Each one replaces the map's terrain, and unmounting any of them removes it. */
export const Terrain = ({sourceID}: any) => {
  useOnce(engine => {
    engine.setTerrain(sourceID);
    return () => engine.setTerrain(undefined);
  });
  return null;
};

export const Images = ({images}: any) => {
  for (const {url} of Object.values<any>(images)) {
    if (!url.startsWith('file://')) throw new Error('Mapbox: no such image');
  }
  useOnce(engine => void Object.assign(engine.images, images));
  return null;
};

const layerOf = (type: string) =>
  function Layer({id, belowLayerID, sourceLayerID, style}: any) {
    const source = useContext(SourceId);
    // The library's own check, which throws on a property that it lacks.
    transformStyle(style);
    useOnce(engine =>
      engine.addLayer({id, source, sourceLayerID, type, style}, belowLayerID),
    );
    return null;
  };

export const CircleLayer = layerOf('circle');
export const FillExtrusionLayer = layerOf('fill-extrusion');
export const FillLayer = layerOf('fill');
export const HillshadeLayer = layerOf('hillshade');
export const LineLayer = layerOf('line');
export const RasterLayer = layerOf('raster');
export const SymbolLayer = layerOf('symbol');
