import {createIdleQueue} from '@/model/async/idleQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const lasting = (ms: number) => new Promise(done => setTimeout(done, ms));

test('tasks wait for work that starts after them, and run in order', async () => {
  const idle = createIdleQueue();
  const ran: string[] = [];
  for (const name of ['a', 'b']) void idle.turn().then(() => ran.push(name));
  await jest.advanceTimersByTimeAsync(100);
  void idle.track(lasting(1000));

  await jest.advanceTimersByTimeAsync(1300);
  expect(ran).toEqual([]);
  await jest.advanceTimersByTimeAsync(200);
  expect(ran).toEqual(['a', 'b']);
  expect(jest.getTimerCount()).toBe(0);
});

test('work that hangs holds a task only for its patience', async () => {
  const idle = createIdleQueue();
  const ran: string[] = [];
  void idle.track(new Promise(() => {}));
  void idle.turn().then(() => ran.push('patient'));
  void idle.turn(800).then(() => ran.push('hasty'));

  await jest.advanceTimersByTimeAsync(60_000);
  expect(ran).toEqual(['hasty']);
});

test('work that fails ends too', async () => {
  const idle = createIdleQueue();
  const task = jest.fn();
  void idle.turn().then(task);
  await expect(idle.track(Promise.reject(new Error('no')))).rejects.toThrow();

  await jest.advanceTimersByTimeAsync(500);
  expect(task).toHaveBeenCalled();
});
