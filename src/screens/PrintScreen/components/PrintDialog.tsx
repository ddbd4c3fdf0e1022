import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Dialog} from '@/components/dialogs/Dialog';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import type {usePrinting} from '@/screens/PrintScreen/hooks/usePrinting';
import {describeError} from '@/translations/describeError';

type Props = {task: ReturnType<typeof usePrinting>['task']};

const LISTED_LETTERS = 20;

/** Shows progress, and asks before a sheet with gaps goes out. */
export const PrintDialog = ({task}: Props) => {
  const {t} = useTranslation();
  const doubt = task.status === 'done' ? task.result : undefined;
  return (
    <Dialog
      isOpen={task.status === 'running' || task.status === 'failed' || !!doubt}
      isSticky
      onClose={task.dismiss}
      title={t('print.title')}
      actions={
        <>
          <Button
            variant="text"
            label={t(
              task.status === 'failed' ? 'common.close' : 'common.cancel',
            )}
            onPress={task.dismiss}
          />
          {doubt && (
            <Button
              label={t('common.continue')}
              onPress={() => task.start(doubt.send)}
            />
          )}
        </>
      }>
      {task.status === 'running' && (
        <Progress label={t('print.drawing')} share={task.progress} />
      )}
      {task.status === 'failed' && (
        <Banner tone="error" message={describeError(task.error)} />
      )}
      {doubt && doubt.lacking.length > 0 && (
        <Banner
          tone="warning"
          title={t('print.lacking.title')}
          message={t('print.lacking.advice', {
            letters: doubt.lacking.slice(0, LISTED_LETTERS).join(' '),
          })}
        />
      )}
      {doubt && doubt.coverage !== 'complete' && (
        <Banner
          tone="warning"
          title={t(`print.gap.${doubt.coverage}`)}
          message={t('print.gap.advice')}
        />
      )}
    </Dialog>
  );
};
