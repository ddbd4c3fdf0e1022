import {useLayerStack} from '@/hooks/scene/useLayerStack';
import {useTerrainOverlays} from '@/hooks/scene/useTerrainOverlays';
import {useTripLines} from '@/hooks/scene/useTripLines';
import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import {useTask} from '@/hooks/useTask';
import {resolveStack} from '@/model/layers/stack';
import type {Coverage} from '@/model/printing/printPictures';
import type {MapSheet} from '@/model/printing/sheet';
import {composeScene} from '@/model/scene/style';
import {makePrintout} from '@/runtime/printing';
import {printPdf} from '@/services/printing/printPdf';
import {sharing} from '@/services/sharing/sharing';

/** A finished sheet with gaps, which goes out only if the user says so. */
type Doubt = {
  coverage: Coverage;
  /** Characters that the font does not hold. */
  lacking: string[];
  send: () => Promise<undefined>;
};

export const usePrinting = (sheet: MapSheet) => {
  const task = useTask<Doubt | undefined>();
  const {scene: layers, trails, credits} = useLayerStack(sheet.viewport);
  const overlays = useTerrainOverlays(null);
  const trip = useTripLines();
  const choice = useAppSelector(state => state.layers);
  const {maps} = resolveStack(choice, useLayers());

  const start = (target: 'printer' | 'file') =>
    task.start(async job => {
      const scene = composeScene([layers, overlays]);
      const owed = [...credits.map(({text}) => text), ...(scene.credits ?? [])];
      const {name, bytes, coverage, lacking} = await makePrintout(
        sheet,
        {layers: scene, trails, trip},
        owed,
        job,
      );
      const send = async () => {
        await (target === 'printer'
          ? printPdf(name, bytes)
          : sharing.shareFile(name, 'application/pdf', bytes));
        return undefined;
      };
      const isWhole = coverage === 'complete' && lacking.length === 0;
      return isWhole ? send() : {coverage, lacking, send};
    });

  return {
    task,
    start,
    /** Shown maps whose terms forbid saved copies. */
    forbidden: maps.filter(map => map.keeping === 'view'),
  };
};
