import account from '@/translations/en/account.json';
import common from '@/translations/en/common.json';
import downloads from '@/translations/en/downloads.json';
import guidance from '@/translations/en/guidance.json';
import layers from '@/translations/en/layers.json';
import map from '@/translations/en/map.json';
import planning from '@/translations/en/planning.json';
import print from '@/translations/en/print.json';
import recording from '@/translations/en/recording.json';
import records from '@/translations/en/records.json';
import safety from '@/translations/en/safety.json';
import search from '@/translations/en/search.json';
import terrain from '@/translations/en/terrain.json';
import tools from '@/translations/en/tools.json';
import trails from '@/translations/en/trails.json';
import transfer from '@/translations/en/transfer.json';
import watch from '@/translations/en/watch.json';

export const en = {
  common,
  map,
  layers,
  downloads,
  terrain,
  trails,
  search,
  recording,
  guidance,
  safety,
  records,
  planning,
  transfer,
  tools,
  print,
  account,
  watch,
};
