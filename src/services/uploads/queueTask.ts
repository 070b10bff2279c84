import type { StoreApi } from 'zustand/vanilla';

import type { QueueState } from './queueState';

/** Background work that `update` brings into line with the queue's state. */
export type QueueTask = { update(): void; stop(): void };

/**
 * Updates `tasks` now and after each burst of state changes, never from inside a change. Returns the
 * function that stops them.
 */
export function runQueueTasks(store: StoreApi<QueueState>, tasks: QueueTask[]): () => void {
  let isUpdateDue = true;

  function updateTasks(): void {
    if (!isUpdateDue) return;
    isUpdateDue = false;
    tasks.forEach((task) => task.update());
  }

  const unsubscribe = store.subscribe(() => {
    isUpdateDue = true;
    void Promise.resolve().then(updateTasks);
  });
  updateTasks();

  return () => {
    unsubscribe();
    isUpdateDue = false;
    tasks.forEach((task) => task.stop());
  };
}
