import {useTranslation} from 'react-i18next';

import {Choice} from '@/components/inputs/Choice';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {Card} from '@/components/layout/Card';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {formatHeight} from '@/model/units/format';
import {changeSettings, type Settings} from '@/store/settingsSlice';

const THRESHOLDS_M = [20, 30, 50, 75, 100, 200];
const PACES = [0.6, 0.8, 1, 1.2, 1.5];

export const PreferenceCards = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const bound = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) =>
      dispatch(changeSettings({[key]: value})),
  });

  return (
    <>
      <Card title={t('account.settings.trip')}>
        <Choice
          label={t('account.settings.threshold')}
          options={THRESHOLDS_M.map(value => ({
            value,
            label: formatHeight(value, settings.units),
          }))}
          {...bound('offTrackThresholdM')}
        />
        <Choice
          label={t('planning.pace.label')}
          options={PACES.map(value => ({
            value,
            label: t('planning.pace.percent', {percent: 100 * value}),
          }))}
          {...bound('pace')}
        />
        <SwitchRow
          isFlush
          title={t('account.settings.voice')}
          description={t('account.settings.voice_hint')}
          {...bound('isVoiceOn')}
        />
        <SwitchRow
          isFlush
          title={t('account.settings.awake')}
          description={t('account.settings.awake_hint')}
          {...bound('keepsScreenAwake')}
        />
      </Card>
      <Card title={t('account.settings.display')}>
        <Choice<Settings['units']>
          label={t('account.settings.units')}
          options={[
            {value: 'metric', label: t('account.settings.metric')},
            {value: 'imperial', label: t('account.settings.imperial')},
          ]}
          {...bound('units')}
        />
        <Choice<Settings['language']>
          label={t('account.settings.language')}
          // Each in its own tongue, for whoever cannot read the present one.
          options={[
            {value: 'system', label: t('account.settings.system')},
            {value: 'en', label: 'English'},
            {value: 'ja', label: '日本語'},
          ]}
          {...bound('language')}
        />
      </Card>
    </>
  );
};
