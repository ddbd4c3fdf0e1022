import {nameForPart, stemOfName} from '@/model/records/splitJoin';
import type {Item} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {newId} from '@/services/ids/newId';

type Part = Pick<Item, 'id' | 'name'>;

const newPart = (name: string, unsaved: Part[], take: (part: Part) => void) =>
  records.list({nameContains: stemOfName(name)}).then(saved => {
    const taken = [...saved, ...unsaved].map(other => other.name);
    take({id: newId(), name: nameForPart(name, taken)});
  }, showError);

/** Gives the part that a split makes an id, and a name that no other item has. */
export const useNewPart = () => newPart;
