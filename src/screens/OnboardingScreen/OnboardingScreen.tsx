import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BackupSwitch} from '@/components/account/BackupSwitch';
import {TrialStatus} from '@/components/account/TrialStatus';
import {Button} from '@/components/buttons/Button';
import {Icon} from '@/components/icons/Icon';
import {useIsWide} from '@/components/layout/MapDock';
import {config} from '@/config';
import {useAppDispatch} from '@/hooks/useStore';
import {showError} from '@/runtime/notices';
import {trip} from '@/runtime/trip';
import {Cautions} from '@/screens/OnboardingScreen/components/Cautions';
import {
  COLUMN_WIDTH,
  Masthead,
} from '@/screens/OnboardingScreen/components/Masthead';
import {store} from '@/store';
import {changeSettings} from '@/store/settingsSlice';
import {colors, radii, spacing} from '@/theme';

type Step = 'welcome' | 'location' | 'always';

const ICONS = {
  location: 'my-location',
  always: 'screen-lock-portrait',
} as const;

const stepAfter = async (step: Step): Promise<Step | undefined> => {
  const position = () => store.getState().position;
  if (step === 'welcome') return position().hasGps ? 'location' : undefined;
  await trip.askForLocation(step === 'location' ? 'whileInUse' : 'always');
  const canAskMore = position().permission === 'whileInUse';
  return step === 'location' && canAskMore ? 'always' : undefined;
};

export const OnboardingScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const isWide = useIsWide();
  const [step, setStep] = useState<Step>('welcome');
  const [isAsking, setIsAsking] = useState(false);

  const finish = () => dispatch(changeSettings({isOnboarded: true}));
  const advance = async () => {
    setIsAsking(true);
    const next = await stepAfter(step).catch(showError);
    setIsAsking(false);
    if (next) setStep(next);
    else finish();
  };

  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <Masthead />
      <ScrollView key={step} contentContainerStyle={styles.column}>
        {step === 'welcome' ? (
          <>
            <Cautions />
            <TrialStatus />
          </>
        ) : (
          <>
            {!isWide && (
              <View style={styles.emblem}>
                <Icon name={ICONS[step]} size={48} color={colors.primaryDark} />
              </View>
            )}
            <Text role="heading" variant="headlineSmall">
              {t(`map.onboarding.${step}.title`)}
            </Text>
            <Text variant="bodyLarge">{t(`map.onboarding.${step}.body`)}</Text>
          </>
        )}
      </ScrollView>
      <View style={[styles.column, isWide && styles.row]}>
        {/* Outside the scroll, so that nobody goes on without having seen it. */}
        {step === 'welcome' && !!config.backupUrl && (
          <View style={isWide && styles.wide}>
            <BackupSwitch description={t('account.backup.explained')} />
          </View>
        )}
        {step !== 'welcome' && (
          <Button
            variant="text"
            label={t('map.onboarding.not_now')}
            onPress={finish}
          />
        )}
        <Button
          label={t('common.continue')}
          isBusy={isAsking}
          onPress={advance}
          testID="onboarding-continue"
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  emblem: {
    alignSelf: 'flex-start',
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    gap: spacing.sm,
  },
  row: {flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'center'},
  wide: {flex: 1},
});
