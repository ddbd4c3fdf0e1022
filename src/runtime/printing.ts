import japaneseFont from '@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf';

import {format as formatDate} from 'date-fns/format';

import type {Job} from '@/model/async/pacer';
import {contourLabelScene} from '@/model/contours/contourScene';
import {formatLatLon} from '@/model/geo/coordinates';
import {declinationDeg} from '@/model/geo/declination';
import {gridNames} from '@/model/grid/gridLines';
import {gridSpacingM} from '@/model/printing/printGrid';
import {printSheet} from '@/model/printing/printSheet';
import {formatScale, type MapSheet} from '@/model/printing/sheet';
import {featureOfOutline} from '@/model/records/recordFeatures';
import {RECORD_SOURCE, recordLayers} from '@/model/records/recordLayers';
import {sceneOfFeatures} from '@/model/scene/featureScene';
import {composeScene} from '@/model/scene/style';
import type {Scene} from '@/model/scene/types';
import {records} from '@/runtime/records';
import {contours} from '@/runtime/terrainOverlays';
import {readAsset} from '@/services/assets/readAsset';
import {drawing} from '@/services/drawing/drawing';
import {store} from '@/store';
import {selectContourZoom} from '@/store/terrainSlice';
import {i18n} from '@/translations/i18n';

/** The map shows these when they arrive, but paper has to wait for them. */
const loadFeatures = async ({viewport}: MapSheet, {signal}: Job) => {
  const {settings} = store.getState();
  const fromZoom = selectContourZoom(store.getState());
  const labels = await contours.labelsIn(viewport, {signal}, fromZoom);
  const outlines = await records.outlines(viewport.bounds, viewport.zoom + 1);
  return [
    contourLabelScene(labels, settings.units),
    sceneOfFeatures(
      RECORD_SOURCE,
      outlines.map(featureOfOutline),
      recordLayers(RECORD_SOURCE),
    ),
  ];
};

/** The live track and the plan. Arrows and the way from the walker would mislead on paper. */
const linesToPrint = (trip: Scene): Scene => ({
  ...trip,
  layers: trip.layers.filter(
    ({type, source}) => type === 'line' && source !== 'beeline',
  ),
});

const describeSheet = (sheet: MapSheet, hasGrid: boolean, date: string) => {
  const {viewport, paper} = sheet;
  const declination = declinationDeg(viewport);
  const squares = gridNames(viewport.bounds, true).map(({name}) => name);
  return [
    i18n.t('print.page.centre', {place: formatLatLon(viewport), paper, date}),
    [
      i18n.t(`print.page.north_${declination < 0 ? 'west' : 'east'}`, {
        degrees: Math.abs(declination).toFixed(1),
      }),
      hasGrid &&
        i18n.t('print.page.grid', {
          km: gridSpacingM(sheet) / 1000,
          squares: squares.join(', '),
        }),
    ]
      .filter(Boolean)
      .join(' '),
  ];
};

/** `layers` is the painted part of the map's scene, and `credits` are owed for it and `trails`. */
export const makePrintout = async (
  sheet: MapSheet,
  {layers, trails, trip}: Record<'layers' | 'trails' | 'trip', Scene>,
  credits: string[],
  job: Job,
) => {
  const {map, settings} = store.getState();
  const date = formatDate(Date.now(), 'yyyy-MM-dd');
  const notes = [
    ...describeSheet(sheet, map.showsGrid, date),
    credits.join(' · '),
  ];
  const [contourLabels, items] = await loadFeatures(sheet, job);
  const printed = await printSheet(
    sheet,
    {
      title: `${i18n.t('common.app_name')} ${formatScale(sheet.scale)}`,
      scene: composeScene([
        layers,
        contourLabels,
        trails,
        items,
        linesToPrint(trip),
      ]),
      hasGrid: map.showsGrid,
      footerFor: coverage => ({
        units: settings.units,
        notes,
        warning:
          coverage === 'complete' ? undefined : i18n.t(`print.gap.${coverage}`),
      }),
    },
    {drawing, font: await readAsset(japaneseFont)},
    job,
  );
  return {...printed, name: `map-${sheet.scale}-${sheet.paper}-${date}.pdf`};
};
