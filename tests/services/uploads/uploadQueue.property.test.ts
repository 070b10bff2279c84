import * as fc from 'fast-check';

import { CELLULAR, OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import {
  NETWORK_FAILURE,
  type OpenTransfer,
} from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  ACCOUNT_IDS,
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { TICKET_POLL_INTERVAL_MS } from '../../../src/services/uploads/ticketMonitor';
import { isJobPending } from '../../../src/services/uploads/uploadJob';

type World = QueueHarness & { cancelledJobIds: Set<string> };
type Action = (world: World, index: number) => unknown;

const pickItem = <Item>(items: Item[], index: number) => items[index % items.length];

function onTransfer(act: (transfer: OpenTransfer) => unknown): Action {
  return ({ server }, index) => {
    const transfer = pickItem([...server.openTransfers], index);
    return transfer && act(transfer);
  };
}

function onTicket(state: 'done' | 'failed'): Action {
  return ({ server }, index) => {
    const ticket = pickItem(server.listProcessingTickets(), index);
    return ticket && server.settleTicket(ticket, { state });
  };
}

const ACTIONS = {
  enqueue: (world, index) => world.enqueuePhotos(2, { accountId: pickItem(ACCOUNT_IDS, index) }),
  accept: onTransfer((transfer) => transfer.accept()),
  loseResponse: onTransfer((transfer) => transfer.accept(NETWORK_FAILURE)),
  dropConnection: onTransfer((transfer) => transfer.reject(NETWORK_FAILURE)),
  refuse: onTransfer((transfer) => transfer.reject({ kind: 'refused', message: 'Refused.' })),
  expireAccount: onTransfer((transfer) => transfer.reject({ kind: 'unauthorized' })),
  limitRate: onTransfer((transfer) =>
    transfer.reject({ kind: 'rate_limited', message: 'Wait.', retryAfterMs: 5000 }),
  ),
  finishTicket: onTicket('done'),
  failTicket: onTicket('failed'),
  toggleTicketRequests: ({ server }, index) => {
    server.failures.ticketRequest = index % 2 === 0 ? NETWORK_FAILURE : undefined;
  },
  cancel: (world, index) => {
    const job = pickItem(world.listJobs().filter(isJobPending), index);
    return job && world.cancelledJobIds.add(job.id) && world.queue.cancelJob(job.id);
  },
  retryAll: ({ queue }) => queue.retryAll(),
  signIn: (world) => Promise.all(ACCOUNT_IDS.map(world.signIn)),
  togglePause: ({ queue }, index) => queue.updateSettings({ isPaused: index % 3 === 0 }),
  changeNetwork: ({ network }, index) =>
    network.setState(pickItem([OFFLINE, CELLULAR], index) ?? WIFI),
  advanceTime: ({ clock }, index) => clock.advanceTime(index * 15_000),
  relaunch: (world) => world.relaunchApp(),
} satisfies Record<string, Action>;

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])), fc.nat(9)),
  { minLength: 10, maxLength: 50 },
);

/** Removes every obstacle, as a user and a healthy server would. */
async function recoverQueue(world: World): Promise<void> {
  world.server.failures.ticketRequest = undefined;
  world.network.setState(WIFI);
  await Promise.all(ACCOUNT_IDS.map(world.signIn));
  await world.queue.updateSettings({ isPaused: false });
  await world.clock.advanceTime(TICKET_POLL_INTERVAL_MS);
  await world.queue.retryAll();
  await world.server.completeAllUploads();
  await world.clock.advanceTime(TICKET_POLL_INTERVAL_MS);
}

function assertProperty(
  checkWorld: (world: World) => void,
  checkStep?: (world: World) => void,
): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const world = Object.assign(await createQueueHarness(), { cancelledJobIds: new Set<string>() });
    await world.enqueuePhotos(3);
    for (const [name, index] of steps) {
      await ACTIONS[name](world, index);
      await flushPromises();
      checkStep?.(world);
    }
    await recoverQueue(world);
    checkWorld(world);
  });
  return fc.assert(property, { numRuns: 200 });
}

describe('under random failures, cancels and relaunches', () => {
  it('finishes every job that the user did not cancel', () =>
    assertProperty(({ listJobs, cancelledJobIds, fileSystem }) => {
      const keptJobs = listJobs().filter(({ id }) => !cancelledJobIds.has(id));
      expect(listJobs()).toHaveLength(fileSystem.externalFiles.size);
      expect(keptJobs.filter(({ state }) => state !== 'done')).toEqual([]);
    }));

  it('shows a job as done exactly when the service has its photo', () =>
    assertProperty(({ listJobs, server }) => {
      for (const { id, state } of listJobs()) {
        expect(state === 'done').toBe(server.tickets.get(id)?.state === 'done');
      }
    }));

  it('never sends a file that the server holds, nor more than two at once', () =>
    assertProperty(
      ({ server }) => expect(server.log.maxOpenTransferCount).toBeLessThanOrEqual(2),
      ({ server }) => {
        for (const { job } of server.openTransfers) {
          expect([undefined, 'failed']).toContain(server.tickets.get(job.id)?.state);
        }
      },
    ));

  it('keeps one staged copy for each pending job and no other', () =>
    assertProperty(
      ({ fileSystem }) => expect(fileSystem.files.size).toBe(0),
      ({ listJobs, fileSystem }) => {
        const pendingPaths = listJobs()
          .filter(isJobPending)
          .map((job) => job.localPath);
        expect([...fileSystem.files.keys()]).toEqual(pendingPaths);
      },
    ));
});
