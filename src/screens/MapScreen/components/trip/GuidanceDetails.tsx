import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {SwitchRow} from '@/components/inputs/SwitchRow';
import {Figure} from '@/components/layout/Figure';
import {Banner} from '@/components/messages/Banner';
import {FigureRow, UNKNOWN_FIGURE} from '@/components/trip/FigureRow';
import {ProfileChart} from '@/components/trip/ProfileChart';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {usePlanProfile, useTripActions} from '@/hooks/useTrip';
import {useUnits} from '@/hooks/useUnits';
import {sampleAt} from '@/model/recording/lineProfile';
import type {Guidance} from '@/model/trip/state';
import {formatHeight} from '@/model/units/format';
import {PlacesAhead} from '@/screens/MapScreen/components/trip/PlacesAhead';
import type {Forecast} from '@/screens/MapScreen/components/trip/useForecast';
import {changeSettings} from '@/store/settingsSlice';
import {describeClock} from '@/translations/describeClock';

const CHART_HEIGHT = 96;

type Props = {guidance: Guidance; forecast: Forecast};

const ForecastFigures = ({guidance, forecast}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const {now, arrival, sunset} = forecast;
  const {ascentLeftM} = guidance;
  return (
    <FigureRow>
      <Figure
        label={t('guidance.ascent_left')}
        value={
          ascentLeftM === null
            ? UNKNOWN_FIGURE
            : formatHeight(ascentLeftM, units)
        }
      />
      <Figure
        label={t('guidance.arrival')}
        value={describeClock(arrival, now)}
      />
      <Figure
        label={t('guidance.sunset')}
        value={sunset ? describeClock(sunset, now) : UNKNOWN_FIGURE}
      />
    </FigureRow>
  );
};

export const GuidanceDetails = ({guidance, forecast}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isAwake = useAppSelector(state => state.settings.keepsScreenAwake);
  const profile = usePlanProfile();
  const {reverse, endNavigation} = useTripActions();
  const alongM = guidance.progress?.alongM ?? 0;
  return (
    <>
      <ForecastFigures guidance={guidance} forecast={forecast} />
      {/* Well above where Show more was, so that a double tap ends nothing. */}
      <ButtonRow>
        {guidance.isLine && !guidance.isSimulated && (
          <Button
            variant="outlined"
            label={t('guidance.reverse')}
            onPress={() => reverse()}
          />
        )}
        <Button
          grows
          variant="outlined"
          label={t('guidance.end')}
          onPress={() => endNavigation()}
        />
      </ButtonRow>
      <PlacesAhead guidance={guidance} now={forecast.now} />
      {profile?.heights === 'missing' && (
        <Banner tone="info" message={t('common.elevation_offline')} />
      )}
      {profile && profile.heights !== 'missing' && (
        <ProfileChart
          label={t('guidance.profile')}
          samples={profile.samples}
          plotted="eleM"
          against="alongM"
          height={CHART_HEIGHT}
          cursor={sampleAt(profile.samples, 'alongM', alongM)}
        />
      )}
      <SwitchRow
        isFlush
        title={t('guidance.keep_awake')}
        value={isAwake}
        onChange={keepsScreenAwake =>
          dispatch(changeSettings({keepsScreenAwake}))
        }
      />
    </>
  );
};
