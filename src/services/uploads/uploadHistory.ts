import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import type { Privacy } from '../../types/api';
import { privacySchema } from '../storage/apiEnums';
import { createRecordStore } from '../storage/recordStore';
import type { UploadJob } from './uploadJob';

const MAX_UPLOAD_RECORD_COUNT = 10_000;

const uploadRecordSchema = z.object({ id: z.string(), createdAt: z.number() });
const privacyRecordSchema = z.object({ id: z.string(), privacy: privacySchema });

export type UploadHistoryState = {
  uploadKeys: ReadonlySet<string>;
  privacyByAccountId: ReadonlyMap<string, Privacy>;
};

export function getUploadKey(accountId: string, fingerprint: string): string {
  return `${accountId}/${fingerprint}`;
}

/** Remembers, for each account, which files this device uploaded and the privacy last chosen. */
export function createUploadHistory(keyValueStore: KeyValueStore) {
  const store = createStore<UploadHistoryState>(() => ({
    uploadKeys: new Set(),
    privacyByAccountId: new Map(),
  }));
  const uploadRecords = createRecordStore({
    keyValueStore,
    name: 'uploadHistory',
    schema: uploadRecordSchema,
    shardCount: 32,
  });
  const privacyRecords = createRecordStore({
    keyValueStore,
    name: 'uploadPrivacy',
    schema: privacyRecordSchema,
  });

  async function load(): Promise<void> {
    const keys = (await uploadRecords.loadAll())
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(({ id }) => id);
    await uploadRecords.removeMany(keys.slice(MAX_UPLOAD_RECORD_COUNT));
    const privacies = await privacyRecords.loadAll();
    store.setState({
      uploadKeys: new Set(keys.slice(0, MAX_UPLOAD_RECORD_COUNT)),
      privacyByAccountId: new Map(privacies.map(({ id, privacy }) => [id, privacy])),
    });
  }

  async function recordUpload({ accountId, fingerprint, createdAt }: UploadJob): Promise<void> {
    const id = getUploadKey(accountId, fingerprint);
    store.setState(({ uploadKeys }) => ({ uploadKeys: new Set(uploadKeys).add(id) }));
    await uploadRecords.putMany([{ id, createdAt }]);
  }

  async function recordPrivacy(accountId: string, privacy: Privacy): Promise<void> {
    store.setState(({ privacyByAccountId }) => ({
      privacyByAccountId: new Map(privacyByAccountId).set(accountId, privacy),
    }));
    await privacyRecords.putMany([{ id: accountId, privacy }]);
  }

  async function forgetAccount(accountId: string): Promise<void> {
    const keyPrefix = getUploadKey(accountId, '');
    const keys = [...store.getState().uploadKeys].filter((key) => key.startsWith(keyPrefix));
    await uploadRecords.removeMany(keys);
    await privacyRecords.removeMany([accountId]);
    await load();
  }

  return { store, load, recordUpload, recordPrivacy, forgetAccount };
}
