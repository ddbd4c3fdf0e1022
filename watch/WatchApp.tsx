import {useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatDuration} from '@/model/units/format';
import {WATCH_ZOOMS} from '@/model/watch/types';
import {colors, radii} from '@/theme';
import {i18n} from '@/translations/i18n';
import {MapPage} from '@watch/components/MapPage';
import {RecordingPage} from '@watch/components/RecordingPage';
import {Words} from '@watch/components/Words';
import {staleForMs} from '@watch/phoneView';
import {usePhone} from '@watch/usePhone';

/** A large Wear OS screen, for the browser's window. */
const BROWSER_DIAMETER = 227;

const Pages = () => {
  const {t} = useTranslation();
  const [zoom, setZoom] = useState(WATCH_ZOOMS.first);
  const [showsMap, setShowsMap] = useState(true);
  const {view, now, command} = usePhone(zoom);
  const {status, map, tiles} = view;
  if (!status) return <Words isPadded>{t('watch.waiting')}</Words>;

  const staleMs = staleForMs(showsMap && map ? map : status, now);
  const isStale = staleMs !== undefined;
  const page = {
    status,
    isStale,
    warning: isStale
      ? t('watch.stale', {age: formatDuration(staleMs)})
      : status.warning,
    onTurn: () => setShowsMap(!showsMap),
  };
  return showsMap ? (
    <MapPage {...page} map={map} tiles={tiles} zoom={zoom} onZoom={setZoom} />
  ) : (
    <RecordingPage
      {...page}
      sinceHeardMs={isStale ? 0 : Math.max(0, now - status.receivedAt)}
      onCommand={command}
    />
  );
};

export const WatchApp = () => {
  const {width, height} = useWindowDimensions();
  const side =
    Platform.OS === 'web' ? BROWSER_DIAMETER : Math.min(width, height);
  return (
    <I18nextProvider i18n={i18n}>
      <View style={styles.surround}>
        <View testID="watch" style={[styles.face, {width: side, height: side}]}>
          <Pages />
        </View>
      </View>
    </I18nextProvider>
  );
};

const styles = StyleSheet.create({
  surround: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textSecondary,
  },
  face: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: 'black',
  },
});
