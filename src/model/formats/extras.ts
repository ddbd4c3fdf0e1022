import {array, boolean, number, object, string, type InferType} from 'yup';

import {UserError} from '@/model/errors/UserError';

const colour = string().matches(/^#[0-9a-f]{6}$/i);
const share = number().min(0).max(1);

/** What the app knows of an item and a format has no field for. */
const itemExtras = object({
  /** The path of its folder. */
  folder: string(),
  order: number().integer().min(0).max(1e9),
  isHidden: boolean(),
  isSimulated: boolean(),
  isDrawn: boolean(),
  kind: string().oneOf(['point', 'track', 'route', 'shape'] as const),
  style: object({
    color: colour,
    opacity: share,
    width: number().min(0),
    isDashed: boolean(),
    fillColor: colour,
    fillOpacity: share,
  }).optional(),
});

const folderExtras = array(
  itemExtras.pick(['order', 'isHidden']).shape({
    path: string().required(),
    name: string().defined(),
    note: string(),
  }),
).required();

export type ItemExtras = InferType<typeof itemExtras>;
export type FolderExtras = InferType<typeof folderExtras>[number];

/** Takes the value itself, or its JSON. */
const checked =
  <Value>(schema: {validateSync(value: unknown, how: object): Value}) =>
  (value: unknown) => {
    try {
      return schema.validateSync(
        typeof value === 'string' ? JSON.parse(value) : value,
        {strict: true},
      );
    } catch {
      throw new UserError('transfer.errors.extras');
    }
  };

export const readItemExtras = checked<ItemExtras>(itemExtras);
export const readFolderExtras = checked<FolderExtras[]>(folderExtras);
