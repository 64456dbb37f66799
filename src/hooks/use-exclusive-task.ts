import { useCallback, useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  runTask: (task: () => Promise<void>) => Promise<void>;
};

/** `runTask` ignores a task while another is running, so that a double tap acts once. */
export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the render that updates `isRunning`.
  const isLocked = useRef(false);

  const runTask = useCallback(async (task: () => Promise<void>) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }, []);

  return { isRunning, runTask };
}
