import account from '@/translations/ja/account.json';
import common from '@/translations/ja/common.json';
import downloads from '@/translations/ja/downloads.json';
import guidance from '@/translations/ja/guidance.json';
import layers from '@/translations/ja/layers.json';
import map from '@/translations/ja/map.json';
import planning from '@/translations/ja/planning.json';
import print from '@/translations/ja/print.json';
import recording from '@/translations/ja/recording.json';
import records from '@/translations/ja/records.json';
import safety from '@/translations/ja/safety.json';
import search from '@/translations/ja/search.json';
import terrain from '@/translations/ja/terrain.json';
import tools from '@/translations/ja/tools.json';
import trails from '@/translations/ja/trails.json';
import transfer from '@/translations/ja/transfer.json';
import watch from '@/translations/ja/watch.json';

export const ja = {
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
