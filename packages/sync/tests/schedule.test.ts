import { createSchedule } from '../src';

let stopper, starts, outcome;
const seconds = (count) => jest.advanceTimersByTimeAsync(count * 1000);

function scheduleTaking(taskSeconds) {
  return createSchedule(async () => {
    starts.push(Date.now() / 1000);
    if (taskSeconds) await new Promise((resolve) => setTimeout(resolve, taskSeconds * 1000));
    return outcome;
  }, stopper.signal);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  [stopper, starts, outcome] = [new AbortController(), [], 'done'];
});

test('changes close together share a run', async () => {
  const schedule = scheduleTaking(0);
  schedule.soon();
  await seconds(1);
  schedule.soon();
  await seconds(60);
  expect(starts).toEqual([3]);
});

test('requests during a run make one more, after it', async () => {
  const schedule = scheduleTaking(10);
  void schedule.now();
  await seconds(1);
  void schedule.now();
  void schedule.now();
  await seconds(60);
  expect(starts).toEqual([0, 10]);
});

test('work that is left is tried again ever more slowly, until sync is stopped', async () => {
  outcome = 'again';
  void scheduleTaking(0).now();
  await seconds(3100);
  stopper.abort();
  await seconds(5000);
  expect(starts).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1275, 2175, 3075]);
});
