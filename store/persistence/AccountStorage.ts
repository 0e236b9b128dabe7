import pLimit from 'p-limit';

import type { Feedback } from 'domain/feedback';
import type { SpeakingIndex } from 'domain/speakingIndex';
import type { KeyValueStorage } from 'services/keyValueStorage/KeyValueStorage';

import type { AccountData } from '../AccountState';
import {
  createChangedMonthRecords,
  EMPTY_HISTORY,
  joinMonthRecords,
  type MonthRecord,
} from './monthRecords';

/** A change to any stored value needs a new version and a tested migration in `loadData`. */
const FORMAT_VERSION = 1;

interface AccountRecord {
  formatVersion: number;
  months: string[];
  fields: Omit<AccountData, 'draws' | 'sessions' | 'speakingIndex'>;
}

/** Names each field, because `data` can be an AccountState with fields that must not be stored. */
function selectRecordFields(data: AccountData): AccountRecord['fields'] {
  return {
    user: data.user,
    goal: data.goal,
    deletedScoreDates: data.deletedScoreDates,
    streak: data.streak,
    draft: data.draft,
    recordings: data.recordings,
    preferredMediaKind: data.preferredMediaKind,
    outbox: data.outbox,
    syncCursor: data.syncCursor,
    isRestored: data.isRestored,
  };
}

/**
 * One account's data in key-value storage, under `accounts/<uid>/`: `account`, `index`,
 * `months/<YYYY-MM>` and `feedback/<sessionId>`. Writes run in call order.
 */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private savedData: AccountData | null = null;
  private savedMonths: string[] = [];
  private readonly enqueueWrite = pLimit(1);

  constructor(storage: KeyValueStorage, uid: string) {
    this.storage = storage;
    this.keyPrefix = `accounts/${uid}/`;
  }

  async loadData(): Promise<AccountData | null> {
    const [[record], [speakingIndex]] = await Promise.all([
      this.readValues<AccountRecord>(['account']),
      this.readValues<SpeakingIndex>(['index']),
    ]);
    if (!record || !speakingIndex) {
      return null;
    }
    if (record.formatVersion !== FORMAT_VERSION) {
      throw new Error(
        `formatVersion must be ${FORMAT_VERSION}, got ${record.formatVersion}`,
      );
    }
    const monthRecords = await this.readValues<MonthRecord>(
      record.months.map(month => `months/${month}`),
    );
    this.savedMonths = record.months;
    this.savedData = {
      ...record.fields,
      ...joinMonthRecords(monthRecords),
      speakingIndex,
    };
    return this.savedData;
  }

  /** Writes what differs from the last successful write, in one transaction. */
  saveData(data: AccountData): Promise<void> {
    return this.enqueueWrite(async () => {
      const monthRecords = createChangedMonthRecords(
        this.savedData ?? EMPTY_HISTORY,
        data,
      );
      const months = [
        ...new Set([...this.savedMonths, ...monthRecords.keys()]),
      ].sort();
      const record: AccountRecord = {
        formatVersion: FORMAT_VERSION,
        months,
        fields: selectRecordFields(data),
      };

      const values = new Map<string, unknown>([['account', record]]);
      monthRecords.forEach((monthRecord, month) =>
        values.set(`months/${month}`, monthRecord),
      );
      if (data.speakingIndex !== this.savedData?.speakingIndex) {
        values.set('index', data.speakingIndex);
      }

      await this.removeFeedbackOfDeletedSessions(data);
      await this.writeValues(values);
      this.savedData = data;
      this.savedMonths = months;
    });
  }

  async loadFeedback(sessionId: string): Promise<Feedback | null> {
    const [feedback] = await this.readValues<Feedback>([
      `feedback/${sessionId}`,
    ]);
    return feedback ?? null;
  }

  saveFeedback(feedback: Feedback): Promise<void> {
    return this.enqueueWrite(() =>
      this.writeValues(new Map([[`feedback/${feedback.sessionId}`, feedback]])),
    );
  }

  removeAll(): Promise<void> {
    return this.enqueueWrite(async () => {
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(
        keys.filter(key => key.startsWith(this.keyPrefix)),
      );
    });
  }

  private async removeFeedbackOfDeletedSessions({
    sessions,
  }: AccountData): Promise<void> {
    const deletedIds = Object.keys(this.savedData?.sessions ?? {}).filter(
      id => !sessions[id],
    );
    if (deletedIds.length > 0) {
      await this.storage.removeMany(
        deletedIds.map(id => `${this.keyPrefix}feedback/${id}`),
      );
    }
  }

  /** Returns the values that exist, in the order of `names`. */
  private async readValues<Value>(names: string[]): Promise<Value[]> {
    const keys = names.map(name => this.keyPrefix + name);
    const entries = await this.storage.getMany(keys);
    return keys.flatMap(key =>
      entries[key] ? [JSON.parse(entries[key]) as Value] : [],
    );
  }

  private writeValues(values: Map<string, unknown>): Promise<void> {
    return this.storage.setMany(
      Object.fromEntries(
        [...values].map(([name, value]) => [
          this.keyPrefix + name,
          JSON.stringify(value),
        ]),
      ),
    );
  }
}
