/** Returns enqueueTask(task), which runs async tasks one at a time, in order, also after a failure. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();

  return (task) => {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
};
