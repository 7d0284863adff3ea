/**
 * Runs each task once, when its timer fires or when `runDueTasks` finds its deadline passed.
 * The deadline covers timers that stop in the background; the timer covers a clock set backward.
 */
export const createScheduler = clock => {
  const tasks = new Set();

  const cancelTask = task => {
    clock.clearTimeout(task.timerId);
    return tasks.delete(task);
  };

  const runTask = task => {
    if (cancelTask(task)) {
      task.callback();
    }
  };

  /** Returns a function that cancels the task. */
  const scheduleTask = (callback, delayMs) => {
    const task = {callback, deadline: clock.getTime() + delayMs};
    task.timerId = clock.setTimeout(() => runTask(task), delayMs);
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
