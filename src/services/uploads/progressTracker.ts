import { createStore } from 'zustand/vanilla';

import type { Clock } from './clock';
import type { UploadJob } from './uploadJob';

const MIN_FRACTION_STEP = 0.01;
const THROUGHPUT_WINDOW_MS = 20_000;
const MIN_THROUGHPUT_SPAN_MS = 2_000;

export type ProgressState = {
  fractionsByJobId: Record<string, number>;
  bytesPerSecond: number | null;
};

export type ProgressTracker = ReturnType<typeof createProgressTracker>;

/** Progress has its own store, so that its frequent events neither persist nor re-render the queue. */
export function createProgressTracker(clock: Clock) {
  const store = createStore<ProgressState>(() => ({ fractionsByJobId: {}, bytesPerSecond: null }));
  let samples: { time: number; sentByteCount: number }[] = [];
  let sentByteCount = 0;

  function measureThroughput(addedByteCount: number): number | null {
    const time = clock.getMonotonicTime();
    sentByteCount += addedByteCount;
    samples = samples.filter((sample) => time - sample.time <= THROUGHPUT_WINDOW_MS);
    samples.push({ time, sentByteCount });
    const [oldest] = samples;
    if (!oldest || time - oldest.time < MIN_THROUGHPUT_SPAN_MS) return null;
    return ((sentByteCount - oldest.sentByteCount) * 1000) / (time - oldest.time);
  }

  function recordProgress(job: UploadJob, fraction: number): void {
    const { fractionsByJobId } = store.getState();
    const step = fraction - (fractionsByJobId[job.id] ?? 0);
    if (step < MIN_FRACTION_STEP) return;
    store.setState({
      fractionsByJobId: { ...fractionsByJobId, [job.id]: fraction },
      bytesPerSecond: measureThroughput(step * job.byteCount),
    });
  }

  function clearProgress(jobId: string): void {
    const entries = Object.entries(store.getState().fractionsByJobId);
    store.setState({
      fractionsByJobId: Object.fromEntries(entries.filter(([id]) => id !== jobId)),
    });
  }

  return { store, recordProgress, clearProgress };
}
