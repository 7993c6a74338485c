export interface ThrottledTask {
  schedule: () => void;
  cancel: () => void;
}

/**
 * Runs `task` at once when it is idle. Calls that arrive during a run, or within `intervalMs` of
 * its end, are merged into one further run.
 */
export function throttleTask(task: () => Promise<unknown>, intervalMs: number): ThrottledTask {
  let isBusy = false;
  let isRequested = false;
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runIfRequested(): Promise<void> {
    isBusy = isRequested;
    if (!isRequested) return;
    isRequested = false;
    await task();
    if (!isCancelled) timer = setTimeout(runIfRequested, intervalMs);
  }

  return {
    schedule: () => {
      isRequested = true;
      isCancelled = false;
      if (!isBusy) void runIfRequested();
    },
    cancel: () => {
      isCancelled = true;
      isBusy = false;
      clearTimeout(timer);
    },
  };
}
