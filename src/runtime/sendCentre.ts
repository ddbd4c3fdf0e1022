import {Platform} from 'react-native';

import {openURL} from 'expo-linking';

import {config} from '@/config';
import {placeLinks, placeText} from '@/model/geo/placeLinks';
import {showNotice} from '@/runtime/notices';
import {sharing} from '@/services/sharing/sharing';
import {store} from '@/store';
import {i18n} from '@/translations/i18n';

/** To the car-navigation app, else the system's maps, else the share sheet. */
export const sendCentre = async () => {
  const {camera} = store.getState().map;
  if (!camera) return;
  const target = {platform: Platform.OS, naviconAppId: config.naviconAppId};
  for (const link of placeLinks(camera, i18n.t('map.send.place'), target)) {
    // Opening fails where no app takes the link.
    if (await openURL(link).catch(() => false)) return;
  }
  const place = placeText(camera);
  await sharing.shareText(place);
  // A browser with no share sheet copies the text, and shows nothing of it.
  if (Platform.OS === 'web') showNotice(i18n.t('tools.sent', {place}));
};
