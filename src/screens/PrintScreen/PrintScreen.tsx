import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {Choice} from '@/components/inputs/Choice';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {AppMap} from '@/components/map/AppMap';
import type {MapHandle} from '@/components/map/types';
import {Banner} from '@/components/messages/Banner';
import {
  formatScale,
  SCALES,
  sheetOf,
  type PrintChoice,
} from '@/model/printing/sheet';
import {FUJI} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import {PrintDialog} from '@/screens/PrintScreen/components/PrintDialog';
import {SheetFrame} from '@/screens/PrintScreen/components/SheetFrame';
import {usePrinting} from '@/screens/PrintScreen/hooks/usePrinting';
import {store} from '@/store';
import {spacing} from '@/theme';

const FIRST_CHOICE: PrintChoice = {
  scale: 25_000,
  paper: 'A4',
  isLandscape: false,
};

export const PrintScreen = () => {
  const {t, i18n} = useTranslation();
  const map = useRef<MapHandle>(null);
  const [choice, setChoice] = useState(FIRST_CHOICE);
  const [camera, setCamera] = useState<Camera>(
    () => store.getState().map.camera ?? FUJI,
  );
  const sheet = useMemo(() => sheetOf(camera, choice), [camera, choice]);
  const [start] = useState({bounds: sheet.viewport.bounds});
  const {task, start: print, forbidden} = usePrinting(sheet);

  const change = (changes: Partial<PrintChoice>) => {
    const next = {...choice, ...changes};
    setChoice(next);
    map.current?.frame(sheetOf(camera, next).viewport.bounds);
  };

  const language = i18n.language === 'ja' ? 'ja' : 'en';
  const isBarred = forbidden.length > 0;

  return (
    <Screen hasMap title={t('print.title')}>
      <AppMap ref={map} start={start} onMove={setCamera} onSettle={setCamera}>
        <SheetFrame sheet={sheet} camera={camera} />
      </AppMap>
      <MapPanel>
        {isBarred && (
          <Banner
            tone="warning"
            message={t('print.forbidden', {
              names: forbidden.map(({name}) => name[language]).join(', '),
            })}
          />
        )}
        <View>
          <Choice
            hidesLabel
            label={t('print.scale')}
            options={SCALES.map(value => ({value, label: formatScale(value)}))}
            value={choice.scale}
            onChange={scale => change({scale})}
          />
          <View style={styles.row}>
            <Choice<PrintChoice['paper']>
              hidesLabel
              label={t('print.paper')}
              options={(['A4', 'A3'] as const).map(value => ({
                value,
                label: value,
              }))}
              value={choice.paper}
              onChange={paper => change({paper})}
            />
            <Choice
              hidesLabel
              label={t('print.orientation')}
              options={[
                {value: false, label: t('print.portrait')},
                {value: true, label: t('print.landscape')},
              ]}
              value={choice.isLandscape}
              onChange={isLandscape => change({isLandscape})}
            />
          </View>
          <Text variant="bodySmall">{t('print.hint')}</Text>
        </View>
        <ButtonRow>
          <Button
            grows
            variant="outlined"
            icon="print"
            label={t('print.print')}
            disabled={isBarred}
            onPress={() => print('printer')}
          />
          <Button
            grows
            icon="picture-as-pdf"
            label={t('print.save')}
            disabled={isBarred}
            onPress={() => print('file')}
          />
        </ButtonRow>
      </MapPanel>
      <PrintDialog task={task} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
});
