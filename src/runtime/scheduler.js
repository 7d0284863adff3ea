/**
 * Runs each task once, when its timer fires or when `runDueTasks` finds its deadline passed.
 * The deadline covers timers that stop in the background; the timer covers a clock set backward.
 * A task's exception goes to `onError`, so that it neither ends the process nor skips other tasks.
 */
export const createScheduler = (clock, onError) => {
  const tasks = new Set();

  const cancelTask = task => {
    clock.clearTimeout(task.timerId);
    return tasks.delete(task);
  };

  const runTask = task => {
    if (!cancelTask(task)) {
      return;
    }
    try {
      task.callback();
    } catch (error) {
      onError(error);
    }
  };

  /** Returns a function that cancels the task. */
  const scheduleTask = (callback, delayMs) => {
    // A timer can drop a fraction, and would then fire before the task's wait is over.
    const wholeDelayMs = Math.ceil(delayMs);
    const task = {callback, deadline: clock.getTime() + wholeDelayMs};
    task.timerId = clock.setTimeout(() => runTask(task), wholeDelayMs);
    tasks.add(task);
    return () => {
      cancelTask(task);
    };
  };

  const runDueTasks = () => {
    const now = clock.getTime();
    [...tasks]
      .filter(task => task.deadline <= now)
      .sort((first, second) => first.deadline - second.deadline)
      .forEach(runTask);
  };

  return {scheduleTask, runDueTasks};
};
