import {UserError} from '@/model/errors/UserError';
import {createSimulatedWalker} from '@/model/guidance/simulatedWalker';
import {sampleAt} from '@/model/recording/lineProfile';
import type {Fix} from '@/model/recording/types';
import type {TripNavigation} from '@/model/trip/navigation';
import type {TripRecording} from '@/model/trip/recording';
import {isNavigating, type SharedState} from '@/model/trip/state';
import type {TripPorts} from '@/model/trip/types';

/** Ten times a walker's pace. */
const FIXES_PER_TICK = 3;
const TICK_MS = 300;
const STRAY_THRESHOLDS = 1.7;

type Parts = {
  recording: TripRecording;
  navigation: TripNavigation;
  deliver(fixes: Fix[]): Promise<void>;
};

/** Navigates and records along a line with made-up fixes. */
export const createSimulation = (
  ports: TripPorts,
  state: SharedState,
  {recording, navigation, deliver}: Parts,
) => {
  const heightAt = (alongM: number) => {
    const profile = navigation.profile();
    return profile ? sampleAt(profile.samples, 'alongM', alongM).eleM : NaN;
  };

  /** Runs to the plan's end, or until the user ends the recording or the navigation. */
  const walk = async () => {
    const plan = navigation.plan();
    if (!plan) return;
    const walker = createSimulatedWalker(plan.course, ports.clock.now());
    while (state.get().recording && navigation.plan() === plan) {
      const asideM = state.get().position.simulation?.isStraying
        ? STRAY_THRESHOLDS * ports.offTrackThresholdM()
        : 0;
      const fixes = Array.from({length: FIXES_PER_TICK}, () =>
        walker.step(asideM, heightAt),
      ).filter((fix): fix is Fix => !!fix);
      if (fixes.length === 0) return;
      await deliver(fixes);
      await ports.clock.wait(TICK_MS);
    }
  };

  const end = async () => {
    try {
      const {recording: open, guidance} = state.get();
      if (guidance?.isSimulated && isNavigating(guidance)) {
        await navigation.stop();
      }
      if (open?.isSimulated && (await recording.stop())) {
        ports.onNotice('simulationSaved');
      }
    } finally {
      state.changePosition({simulation: null, fix: null});
    }
  };

  return {
    /** Resolves once under way. */
    async start(targetId: string) {
      const {recording: open, guidance, position} = state.get();
      if (open || isNavigating(guidance) || position.simulation) {
        throw new UserError('recording.simulation.busy');
      }
      state.changePosition({simulation: {isStraying: false}});
      try {
        await navigation.start({targetId, isSimulated: true});
        await recording.start(true);
      } catch (error) {
        await end();
        throw error;
      }
      walk().finally(end).catch(ports.onError);
    },

    setStraying(isStraying: boolean) {
      if (state.get().position.simulation) {
        state.changePosition({simulation: {isStraying}});
      }
    },
  };
};
