import {useCallback} from 'react';

import {useAsync} from '@/hooks/useAsync';
import {createPacer} from '@/model/async/pacer';
import {blocksAlong} from '@/model/downloads/blocks';
import {MAX_BLOCKS} from '@/model/downloads/estimate';
import {UserError} from '@/model/errors/UserError';
import {drawnPlacesOf} from '@/model/records/geometry';
import {records} from '@/runtime/records';

/** A track, route or point, with the blocks along it. */
export const useItemBlocks = (itemId: string | undefined) =>
  useAsync(
    useCallback(
      async ({signal}) => {
        if (!itemId) return undefined;
        const item = await records.get(itemId);
        if (!item) throw new UserError('common.errors.gone');
        const lines = (await drawnPlacesOf(item)).map(({places}) => places);
        const pace = createPacer({signal});
        return {item, blocks: await blocksAlong(lines, MAX_BLOCKS, pace)};
      },
      [itemId],
    ),
  );
