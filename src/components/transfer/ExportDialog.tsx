import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {format as formatDate} from 'date-fns/format';

import {Button} from '@/components/buttons/Button';
import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog, type Closable} from '@/components/dialogs/Dialog';
import {Choice} from '@/components/inputs/Choice';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import {useAsync} from '@/hooks/useAsync';
import {useTask} from '@/hooks/useTask';
import type {Job} from '@/model/async/pacer';
import {FORMATS, type Format} from '@/model/formats/types';
import {loadForExport, shareItems} from '@/runtime/transfer';
import {describeError} from '@/translations/describeError';

type Props = Closable & {ids?: string[]};

const OpenExport = ({ids, onClose}: Props) => {
  const {t} = useTranslation();
  const [chosenIds] = useState(ids);
  const [chosenFormat, setFormat] = useState<Format>();
  const [isZip, setIsZip] = useState(false);
  const loaded = useAsync(
    useCallback((job: Job) => loadForExport(chosenIds, job), [chosenIds]),
  );
  const task = useTask<void>();

  const {selection, lossesIn} = loaded.value ?? {};
  const items = selection?.heads ?? [];
  const format = chosenFormat ?? loaded.value?.firstFormat ?? 'gpx';
  const losses = lossesIn?.({format, isZip}) ?? [];
  const error = task.status === 'failed' ? task.error : loaded.error;

  const share = () =>
    selection &&
    task.start(async job => {
      const only = items.find(item => item.id === chosenIds?.[0]);
      const name =
        (chosenIds?.length === 1 && only?.name) ||
        `${t('common.app_name')} ${formatDate(Date.now(), 'yyyy-MM-dd')}`;
      await shareItems(selection, {name, format, isZip}, job);
      onClose();
    });

  return (
    <Dialog
      isOpen
      isSticky={task.status === 'running'}
      onClose={onClose}
      title={t('transfer.export.action')}
      actions={
        <>
          <CancelButton onPress={onClose} />
          <Button
            label={t('transfer.export.action')}
            disabled={items.length === 0 || task.status === 'running'}
            testID="export-confirm"
            onPress={share}
          />
        </>
      }>
      {loaded.isLoading && (
        <Progress label={t('common.loading')} share={loaded.progress} />
      )}
      {task.status === 'running' && (
        <Progress label={t('transfer.export.running')} share={task.progress} />
      )}
      {!!error && <Banner tone="error" message={describeError(error)} />}
      {selection?.heads.length === 0 && (
        <Banner tone="info" message={t('transfer.export.nothing')} />
      )}
      <Choice
        label={t('transfer.export.format')}
        options={FORMATS.map(value => ({
          value,
          label: t(`transfer.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      {items.some(item => item.kind === 'folder') && (
        <SwitchRow
          isFlush
          title={t('transfer.export.zip')}
          description={t('transfer.export.zip_hint')}
          value={isZip}
          onChange={setIsZip}
        />
      )}
      {losses.length > 0 && (
        <Banner
          tone="warning"
          title={t('transfer.export.losses', {
            format: t(`transfer.formats.${format}`),
          })}
          message={losses
            .map(loss => `• ${t(`transfer.losses.${loss}`)}`)
            .join('\n')}
          testID="export-losses"
        />
      )}
    </Dialog>
  );
};

/** With no ids, exports everything. */
export const ExportDialog = (props: Props) =>
  props.isOpen && <OpenExport {...props} />;
