import {Linking, Platform} from 'react-native';

import {config} from '@/config';
import {FUJI} from '@/model/scene/camera';
import {sendCentre} from '@/runtime/sendCentre';
import {store} from '@/store';
import {changeMap} from '@/store/mapSlice';

const {fakeShareSheet} = require('react-native-share');

const PLACE = '35.360600,138.727400';
const MAPS = Platform.OS === 'ios' ? 'https:' : 'geo:';

/** Sends with apps for these schemes installed, and gives what each was handed. */
const sendWith = async (...schemes: string[]) => {
  const opened: string[] = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(async link => {
    if (!schemes.some(scheme => link.startsWith(scheme))) {
      throw new Error(`Unable to open URL: ${link}`);
    }
    opened.push(link);
    return true;
  });
  await sendCentre();
  return [...opened, ...fakeShareSheet.shared.splice(0)];
};

test('the centre goes to the first of car navigation, maps and share sheet', async () => {
  jest.replaceProperty(config, 'naviconAppId', 'ours');
  store.dispatch(changeMap({camera: FUJI}));
  const linkBy = (scheme: string) => [
    expect.stringMatching(`^${scheme}.*${PLACE}`),
  ];
  expect(await sendWith('navicon:', MAPS)).toEqual(linkBy('navicon:'));
  expect(await sendWith(MAPS)).toEqual(linkBy(MAPS));
  expect(await sendWith()).toMatchObject([{message: PLACE}]);
});
