import {liveDurationMs} from '@/model/trip/state';
import {formatDistance} from '@/model/units/format';
import type {
  ToPhone,
  ToWatch,
  WatchCommand,
  WatchLink,
  WatchStatus,
} from '@/model/watch/types';
import {trip} from '@/runtime/trip';
import {composeWatchMap, isCurrent} from '@/runtime/watchMap';
import {store, watchState, type AppState} from '@/store';
import {describeError} from '@/translations/describeError';
import {i18n} from '@/translations/i18n';

const ERROR_SHOWN_MS = 10_000;
const FACE_EVERY_MS = 60_000;
const FACE_VALID_S = 300;

const warningOf = (state: AppState) => {
  const {fix, permission, simulation} = state.position;
  const phase = state.guidance.current?.progress?.phase;
  if (state.recording.current?.saveError) return i18n.t('recording.not_saved');
  if (permission === 'denied' && !simulation) {
    return i18n.t('recording.position.off');
  }
  if (!isCurrent(fix)) return i18n.t('watch.no_position');
  if (phase === 'offTrack' || phase === 'wrongWay') {
    return i18n.t(`guidance.phase.${phase}`);
  }
  return simulation && i18n.t('recording.simulation.badge');
};

const statusOf = (state: AppState): WatchStatus => {
  const {current} = state.recording;
  const {fix} = state.position;
  return {
    language: i18n.language,
    units: state.settings.units,
    recording: current && {
      state: current.state,
      distanceM: current.distanceM,
      ascentM: current.ascentM,
      durationMs: liveDurationMs(current, Date.now()),
    },
    eleM: (isCurrent(fix) ? fix?.ele : null) ?? null,
    remainingM: state.guidance.current?.remainingM ?? null,
    warning: warningOf(state),
  };
};

const faceOf = ({recording: {current}, settings}: AppState): ToWatch => ({
  kind: 'face',
  title: i18n.t(`watch.face.${current?.state ?? 'idle'}`),
  text: current ? formatDistance(current.distanceM, settings.units) : '–',
  validS: current?.state === 'recording' ? FACE_VALID_S : 0,
});

/** Changes with the recording's state, and each minute of its fixes. */
const selectFaceTurn = ({recording: {current}}: AppState) =>
  `${current?.state} ${Math.floor((current?.keptAt ?? 0) / FACE_EVERY_MS)}`;

const COMMANDS: Record<WatchCommand, () => Promise<unknown>> = {
  start: trip.startRecording,
  pause: trip.pauseRecording,
  resume: trip.resumeRecording,
  stop: trip.stopRecording,
};

/** The watch asks and the phone answers, so with no watch nothing is drawn or sent. */
export const startWatch = (link: WatchLink<ToWatch, ToPhone>) => {
  const tilesBeingDrawn = new Set<string>();
  let isComposing = false;
  let hasHeardWatch = false;
  let failure = {warning: '', until: 0};

  const noteFailure = (error: unknown) => {
    failure = {
      warning: describeError(error),
      until: Date.now() + ERROR_SHOWN_MS,
    };
  };

  const sendStatus = () => {
    const status = statusOf(store.getState());
    if (Date.now() < failure.until) status.warning = failure.warning;
    link.send({kind: 'status', status});
  };

  const sendFace = () => link.send(faceOf(store.getState()));

  // A tile may wait on the network, so the position never waits for one.
  const sendMap = async (zoom: number, heldTiles: string[]) => {
    if (isComposing) return;
    isComposing = true;
    const {map, drawTile} = await composeWatchMap(
      store.getState(),
      zoom,
    ).finally(() => (isComposing = false));
    link.send({kind: 'map', map});
    map.tiles.forEach(({key}, at) => {
      if (heldTiles.includes(key) || tilesBeingDrawn.has(key)) return;
      tilesBeingDrawn.add(key);
      drawTile(at)
        .then(tile => link.send({kind: 'tile', tile}), noteFailure)
        .finally(() => tilesBeingDrawn.delete(key));
    });
  };

  const obey = async (command: WatchCommand) => {
    failure.until = 0;
    await COMMANDS[command]().catch(noteFailure);
    sendStatus();
  };

  link.listen(message => {
    if (!hasHeardWatch) {
      hasHeardWatch = true;
      sendFace();
      watchState(selectFaceTurn, sendFace);
    }
    if (message.kind === 'command') return void obey(message.command);
    sendStatus();
    sendMap(message.zoom, message.heldTiles).catch(noteFailure);
  });
};
