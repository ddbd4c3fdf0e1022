import {Platform} from 'react-native';

import {openURL} from 'expo-linking';

import {config} from '@/config';
import {placeLinks, placeText} from '@/model/geo/placeLinks';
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
  await sharing.shareText(placeText(camera));
};
