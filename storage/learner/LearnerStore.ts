import { boolean, nullable, number, picklist, record, string, type GenericSchema } from "valibot";

import { FOREST_IDS } from "../../domain/content";
import {
  attemptSchema,
  attemptTimerSchema,
  diagnosisDraftSchema,
  forestCatalogSchema,
  INITIAL_SERVER_STATE,
  pendingAnswerSchema,
  serverStateSchema,
} from "./deviceValues";
import { RecordCollection, type RecordCodec } from "./RecordCollection";
import {
  diagnosisCodec,
  gameScoreCodec,
  mockTestCodec,
  planCodec,
  settingsCodec,
} from "./schemaCodecs";
import { StoredValue } from "./StoredValue";
import {
  eventCodec,
  membershipCodec,
  progressCodec,
  rewardClaimCodec,
  wordTimeCodec,
} from "./tupleCodecs";
import type { WriteQueue } from "./WriteQueue";

/** Creates the parts of a store and routes each stored value to the part that owns it. */
class StoreRegistry {
  readonly queue: WriteQueue;
  readonly getDeviceTime: () => number;
  private readonly loaders = new Map<string, (value: unknown, chunkIndex: number) => void>();

  constructor(queue: WriteQueue, getDeviceTime: () => number) {
    this.queue = queue;
    this.getDeviceTime = getDeviceTime;
  }

  /** Throws when `value` is malformed. */
  loadValue(name: string, chunkIndex: number, value: unknown): void {
    this.loaders.get(name)?.(value, chunkIndex);
  }

  protected addCollection<Item>(name: string, codec: RecordCodec<Item>): RecordCollection<Item> {
    const collection = new RecordCollection(name, codec, this.queue);
    this.loaders.set(name, (rows, chunkIndex) => collection.loadChunk(chunkIndex, rows));
    return collection;
  }

  protected addValue<Value>(
    name: string,
    schema: GenericSchema<Value>,
    defaultValue: Value
  ): StoredValue<Value> {
    const storedValue = new StoredValue(name, schema, defaultValue, this.queue);
    this.loaders.set(name, (value) => storedValue.load(value));
    return storedValue;
  }
}

/** One learner's data in memory. Every change is readable at once and is stored in the background. */
export class LearnerStore extends StoreRegistry {
  // Synced with the server.
  readonly outbox = this.addCollection("outbox", eventCodec);
  readonly progress = this.addCollection("progress", progressCodec);
  readonly memberships = this.addCollection("memberships", membershipCodec);
  readonly verifications = this.addCollection("verifications", wordTimeCodec);
  readonly rewardClaims = this.addCollection("rewardClaims", rewardClaimCodec);
  readonly mockTests = this.addCollection("mockTests", mockTestCodec);
  readonly gameScores = this.addCollection("gameScores", gameScoreCodec);
  readonly diagnosis = this.addCollection("diagnosis", diagnosisCodec);
  readonly plan = this.addCollection("plan", planCodec);
  readonly settings = this.addCollection("settings", settingsCodec);

  // On this device only.
  readonly practiceTimes = this.addCollection("practiceTimes", wordTimeCodec);
  readonly serverState = this.addValue("serverState", serverStateSchema, INITIAL_SERVER_STATE);
  /** Server time minus device time, or 0 while the device clock is close enough. */
  readonly clockOffsetMs = this.addValue("clockOffsetMs", number(), 0);
  /** A request to delete the account got no response, and no sync has succeeded since. */
  readonly isDeletionUnconfirmed = this.addValue("isDeletionUnconfirmed", boolean(), false);
  readonly pendingAnswer = this.addValue("pendingAnswer", nullable(pendingAnswerSchema), null);
  readonly diagnosisDraft = this.addValue("diagnosisDraft", nullable(diagnosisDraftSchema), null);
  /** The local date on which each unit of the beginner course was first completed, by unit id. */
  readonly unitCompletionDates = this.addValue(
    "unitCompletionDates",
    record(string(), string()),
    {}
  );
  /** The number of unlocked tree species that need no notice. Null until the forest is shown. */
  readonly seenSpeciesCount = this.addValue("seenSpeciesCount", nullable(number()), null);
  readonly absenceDismissedOn = this.addValue("absenceDismissedOn", nullable(string()), null);
  /** The forest on the home tab. Null shows the forest of the learner's study path. */
  readonly selectedForestId = this.addValue(
    "selectedForestId",
    nullable(picklist(FOREST_IDS)),
    null
  );
  readonly forestCatalog = this.addValue("forestCatalog", forestCatalogSchema, []);
  /** The running mock test, or the last one. */
  readonly attempt = this.addValue("attempt", nullable(attemptSchema), null);
  /** Separate from `attempt`, because it is written every second. */
  readonly attemptTimer = this.addValue("attemptTimer", attemptTimerSchema, {
    deadline: 0,
    lastSeenAt: 0,
    clockOffsetMs: 0,
  });

  /** Returns the current time, corrected for a wrong device clock. */
  getTime(): number {
    return this.getDeviceTime() + this.clockOffsetMs.getSnapshot();
  }

  /** Writes local changes to `collection` and queues them for upload. */
  saveRecords<Item>(collection: RecordCollection<Item>, records: Item[]): void {
    collection.put(records, this.clockOffsetMs.getSnapshot());
  }
}
