import {createFailingHosts} from '@/model/tiles/failingHosts';

const [DEAD, OTHER]: any[] = ['dead', 'other'].map(name => ({
  tileUrlTemplate: `https://${name}.test/{z}/{x}/{y}.png`,
}));

it('rests a host only while it keeps failing, and no other', () => {
  jest.useFakeTimers();
  const hosts = createFailingHosts();
  hosts.note(DEAD, false);
  expect(hosts.isResting(DEAD)).toBe(false);
  jest.advanceTimersByTime(2000);
  hosts.note(DEAD, false);
  expect([DEAD, OTHER].map(hosts.isResting)).toEqual([true, false]);
  jest.advanceTimersByTime(500);
  expect(hosts.isResting(DEAD)).toBe(false);
  hosts.note(DEAD, true);
  hosts.note(DEAD, false);
  expect(hosts.isResting(DEAD)).toBe(false);
});
