import {useCallback, useEffect, useState} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {useTask} from '@/hooks/useTask';
import {
  importDocument,
  onImportRequest,
  type Imported,
  type ImportRequest,
} from '@/runtime/transfer';

export type {Imported};

/** The import under way, and the files from other apps that await consent. */
export const useImport = () => {
  const isOnboarded = useAppSelector(state => state.settings.isOnboarded);
  const [offers, setOffers] = useState<ImportRequest[]>([]);
  const [fileName, setFileName] = useState('');
  const task = useTask<Imported>();
  const {start} = task;

  const run = useCallback(
    (request: ImportRequest) => {
      setFileName(request.document.name);
      void start(job => importDocument(request, job));
    },
    [start],
  );
  useEffect(
    () =>
      onImportRequest(request =>
        request.needsConsent
          ? setOffers(old => [...old, request])
          : run(request),
      ),
    [run],
  );

  const offer =
    isOnboarded && task.status === 'idle' ? offers.at(0) : undefined;
  return {
    task,
    fileName: offer?.document.name ?? fileName,
    isOffered: !!offer,
    answer: (isAccepted: boolean) => {
      if (!offer) return;
      setOffers(old => old.filter(other => other !== offer));
      if (isAccepted) run(offer);
      else offer.document.release();
    },
  };
};
