import {createScheduler} from '../../../src/runtime/scheduler';
import {createOffsetClock, createVirtualClock} from '../../fakes/virtualClock';

const scheduleCountedTask = delayMs => {
  const sharedClock = createVirtualClock();
  const clock = createOffsetClock(sharedClock);
  const scheduler = createScheduler(clock);
  const task = {runCount: 0};
  const cancelTask = scheduler.scheduleTask(() => task.runCount++, delayMs);
  return {advanceTime: sharedClock.advanceTime, clock, scheduler, task, cancelTask};
};

test('runs a task when its timer fires', async () => {
  const {advanceTime, task} = scheduleCountedTask(1000);

  await advanceTime(1000);

  expect(task.runCount).toBe(1);
});

test('runs an overdue task on wake-up when no timer fired', () => {
  const {clock, scheduler, task} = scheduleCountedTask(1000);

  clock.shiftTime(1000);
  scheduler.runDueTasks();

  expect(task.runCount).toBe(1);
});

test('does not run a task again when its timer fires after a wake-up', async () => {
  const {advanceTime, clock, scheduler, task} = scheduleCountedTask(1000);
  clock.shiftTime(1000);
  scheduler.runDueTasks();

  await advanceTime(1000);

  expect(task.runCount).toBe(1);
});

test('runs a task after its delay when the clock was set backward', async () => {
  const {advanceTime, clock, task} = scheduleCountedTask(1000);

  clock.shiftTime(-60_000);
  await advanceTime(1000);

  expect(task.runCount).toBe(1);
});

test('does not run a cancelled task', async () => {
  const {advanceTime, task, cancelTask} = scheduleCountedTask(1000);

  cancelTask();
  await advanceTime(1000);

  expect(task.runCount).toBe(0);
});

test('reports a task that throws, and runs the next one', () => {
  const results = [];
  const scheduler = createScheduler(createVirtualClock(), error => results.push(error.message));
  scheduler.scheduleTask(() => {
    throw new Error('first failed');
  }, 0);
  scheduler.scheduleTask(() => results.push('second ran'), 0);

  scheduler.runDueTasks();

  expect(results).toEqual(['first failed', 'second ran']);
});
