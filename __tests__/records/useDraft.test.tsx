import {act, renderHook} from '@testing-library/react-native';

import {addVertex, startDrawing, type Draft} from '@/model/records/draft';
import {newItemBase} from '@/model/records/newItem';
import {useDraft} from '@/screens/EditorScreen/hooks/useDraft';

const mockFound = new Map();
jest.mock('@/hooks/useRouting', () => ({useFoundLegs: () => mockFound}));

it('undoes the last tap, though the taps are still waiting for their tiles', async () => {
  const {result} = await renderHook(() =>
    useDraft(() => startDrawing('route', newItemBase('plan', '', 0)), false),
  );
  let readTiles!: () => void;
  const tiles = new Promise<void>(resolve => (readTiles = resolve));
  const adding = (lon: number) => (draft: Draft) =>
    addVertex(draft, {lat: 0, lon});

  await act(async () => {
    result.current.change(adding(1));
    for (const lon of [2, 3]) {
      result.current.changeWhenReady(() => tiles.then(() => adding(lon)));
    }
    result.current.undo();
  });
  expect(result.current.isBehind).toBe(true);
  await act(async () => readTiles());

  const {draft, isBehind} = result.current;
  expect(draft.paths[0].vertices.map(({lon}) => lon)).toEqual([1, 2]);
  expect(isBehind).toBe(false);
});
