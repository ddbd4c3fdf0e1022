import type {Fix} from '@/model/recording/types';
import type {Track} from '@/model/records/types';
import {findTrackGaps} from '@/model/trip/gaps';
import {android} from '@testing/androidSystem';
import {aRoute} from '@testing/items';
import {install, launch, reportOf, type Phone} from '@testing/pocketPhone';
import {at, fixAt} from '@testing/walks';

const HOUR_S = 3600;
const DAY_S = 10 * HOUR_S;
/** Sparser than a real receiver's, so that the day takes seconds. */
const FIX_EVERY_S = 5;
const PLAN = aRoute('plan', {points: [at([0, 0]), at([0, DAY_S + 500])]});
const ROLLOVER_MS = 1024 * 7 * 86_400_000;

let phone: Phone;
let phrases: string[];

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

const restart = async () => {
  phrases.push(...phone.heard.splice(0).map(({text}) => text));
  phone = await launch('background');
};

const heard = () => [...phrases, ...phone.heard.map(({text}) => text)];

/** The receiver reports, and the system starts the app again if it has to. */
const receive = async (fix: Fix) => {
  if (android.isJavaScriptDestroyed) await restart();
  await phone.location.receive([reportOf(fix)]);
};

const lockPhone = async ({navigates}: {navigates: boolean}) => {
  phone = await install(fixAt([0, 0], 0).time);
  phrases = [];
  await phone.records.apply({items: [PLAN]});
  if (navigates) await phone.trip.navigate(PLAN.id);
  await phone.trip.startRecording();
  await phone.turn('background');
  android.sleepsDeeply = true;
};

const stop = async () =>
  (await phone.records.get((await phone.trip.stopRecording())!)) as Track;

afterEach(() => jest.useRealTimers());

describe('a locked phone', () => {
  it('keeps every fix and announces every stray for ten hours, through a restart and two tunnels', async () => {
    await lockPhone({navigates: true});
    const tunnelsS = [2 * HOUR_S, 7 * HOUR_S];
    const sent: number[] = [];
    for (let second = 0; second < DAY_S; second += FIX_EVERY_S) {
      if (second === 4 * HOUR_S) await restart();
      // At half past each hour the walker goes 90 m off, and comes back.
      const fromStrayS = Math.abs((second % HOUR_S) - HOUR_S / 2);
      const fix = fixAt([Math.max(90 - 2 * fromStrayS, 0), second], second);
      const inTunnelS = tunnelsS
        .map(from => second - from)
        .findLast(s => s >= 0);
      if (inTunnelS === undefined || inTunnelS >= 300) {
        await receive(fix);
        sent.push(fix.time);
      } else if (inTunnelS === 20) {
        expect(heard().at(-1)).toBe('GPS signal lost.');
      }
      await pass(FIX_EVERY_S);
      expect(android.isJavaScriptDestroyed).toBe(false);
    }

    const count = (start: string) =>
      heard().filter(text => text.startsWith(start)).length;
    expect(['Off track', 'Back on course', 'GPS signal'].map(count)).toEqual([
      10, 10, 2,
    ]);
    const {points} = await stop();
    expect(points.map(({time}) => time)).toEqual(sent);
    expect(phone.faultLog.entries()).toMatchObject([
      {kind: 'gap', lengthMs: 305_000, cause: 'noSignal'},
      {kind: 'restart', hasScreen: false},
      {kind: 'gap'},
    ]);
  }, 300_000);

  it('sounds the alarm for a lost signal when only recording, with no screen', async () => {
    await lockPhone({navigates: false});
    await restart();
    await receive(fixAt([0, 0], 0));
    await pass(20);
    expect([phone.speaker.alarms, heard()]).toEqual([1, ['GPS signal lost.']]);

    // So soon after, the warning waits until five minutes have passed.
    await receive(fixAt([0, 20], 20));
    await pass(320);
    expect(phone.speaker.alarms).toBe(2);
  });

  it('saves why the track has each gap, and logs all but the pause', async () => {
    await lockPhone({navigates: false});
    const {system} = phone.location;
    let second = 0;
    const walk = async (seconds: number, accuracyM = 5) => {
      for (const end = second + seconds; second < end; second += FIX_EVERY_S) {
        await receive(fixAt([0, second], second, accuracyM));
        await pass(FIX_EVERY_S);
      }
    };
    await walk(20);
    await walk(60, 80);
    await walk(20);
    await phone.trip.pauseRecording();
    await walk(60);
    await phone.trip.resumeRecording();
    await walk(20);
    system.isSwitchedOn = false;
    await walk(60);
    system.isSwitchedOn = true;
    await walk(20);
    second += 600;
    jest.setSystemTime(Date.now() + 600_000);
    await restart();
    await walk(20);

    const gaps = await findTrackGaps((await stop()).points);
    expect(gaps.map(({cause, lengthMs}) => [cause, lengthMs / 1000])).toEqual([
      ['poorSignal', 65],
      ['pause', 65],
      ['locationOff', 65],
      ['restart', 605],
    ]);
    expect(phone.faultLog.entries().map(({kind}) => kind)).toEqual([
      'gap',
      'gap',
      'restart',
      'gap',
    ]);
  });

  it('warns when no fix ever comes', async () => {
    await lockPhone({navigates: false});
    await pass(140);
    expect(phone.speaker.alarms).toBe(1);
  });

  it("records on after the receiver's date falls back 1,024 weeks", async () => {
    await lockPhone({navigates: false});
    for (let second = 0; second < 100; second += FIX_EVERY_S) {
      const fix = fixAt([0, second], second);
      await receive({...fix, time: fix.time - (second && ROLLOVER_MS)});
      await pass(FIX_EVERY_S);
    }
    expect(Date.now() - phone.trip.state().position.fix!.time).toBe(5000);
    expect((await stop()).points).toHaveLength(20);
  });
});
