import {sampleItems} from '@/model/sample/sampleItems';
import {records} from '@/runtime/records';
import {sampleArchive} from '@/runtime/sampleArchive';
import {i18n} from '@/translations/i18n';

/** Adds the sample's track and points to the user's data, unless they are there. */
export const installSample = async () => {
  const all = sampleItems(
    await sampleArchive.walk(),
    name => i18n.t(`terrain.sample.${name}`),
    Date.now(),
  );
  const present = await records.list({ids: all.map(({id}) => id)});
  const items = all.filter(item => !present.some(({id}) => id === item.id));
  if (items.length > 0) await records.apply({items});
};
