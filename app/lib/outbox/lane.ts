import { backoffMs } from "./backoff";
import type { Deliver } from "./delivery";
import { firstInLine, type Outgoing } from "./outgoing";
import type { OutboxParts } from "./parts";
import type { Records } from "./records";
import { setbackOf } from "./setbacks";
import { Stall } from "./stall";
import { findItem, setEntry, type LaneStatus, type OutboxStore } from "./state";

const RETRIES_WHEN_BUSY = 4;
/** A request that has been this quiet when the connection returns went out on the old one. */
const QUIET_AT_RECONNECT_MS = 500;
/** The news of a reconnect can come this long after a timed try has found the connection by itself. */
const RECONNECT_LAG_MS = 10_000;

export type LaneParts = { parts: OutboxParts; store: OutboxStore; records: Records; deliver: Deliver };

/** Sends one case's items in order, and ends when there are none left. Every case has a lane of its own. */
export class Lane {
  /** The item that the counts below are about. */
  private itemId: string | undefined;
  private failures = 0;
  private busyAnswers = 0;
  private stalls = 0;
  /** A photo earns a new set of retries once, or a server that keeps losing it would be sent it for ever. */
  private readonly arrivedPhotoIds = new Set<string>();
  /** Aborts one try, or the wait after it. */
  private round = new AbortController();
  private waiting = false;
  private nudged = false;
  private lastMovedAt = 0;
  /** When bytes first moved after the last try that found no connection. */
  private regainedAt = 0;
  /** Once a reconnect has cut a try short, the next must wait for headway: a slow link can look like many. */
  private cutShort = false;
  private closed = false;

  constructor(
    private readonly caseId: string,
    private readonly using: LaneParts,
  ) {}

  async run(onEnd: () => void): Promise<void> {
    while (!this.closed && this.firstInLine()) {
      this.round = new AbortController();
      this.nudged = false;
      const waitMs = await this.using.parts.tabs.inTurn(`case/${this.caseId}`, () => this.tryFirstInLine());
      if (waitMs > 0 && !this.nudged && !this.round.signal.aborted) await this.wait(waitMs);
    }
    onEnd();
    this.show(undefined);
  }

  /** Tries again now, or as soon as the try under way has failed, with a full set of retries. */
  nudge(reconnected = false): void {
    this.failures = this.busyAnswers = 0;
    this.nudged = true;
    const now = this.using.parts.clock.now();
    const onOldLink = now - this.lastMovedAt >= QUIET_AT_RECONNECT_MS && now - this.regainedAt >= RECONNECT_LAG_MS;
    const cut = !this.waiting && reconnected && onOldLink && !this.cutShort;
    if (cut) this.cutShort = true;
    if (cut || this.waiting) this.round.abort();
  }

  /** Lets go of an item that has been removed, sent or refused, in any tab. */
  checkItem(): void {
    if (!this.itemId || findItem(this.using.store.getState(), this.itemId)?.refusal === null) return;
    this.itemId = undefined;
    this.round.abort();
  }

  close(): void {
    this.closed = true;
    this.round.abort();
  }

  private firstInLine(): Outgoing | undefined {
    return firstInLine(this.using.store.getState().queue, this.caseId);
  }

  private startAfresh(): void {
    this.failures = this.busyAnswers = 0;
    this.cutShort = false;
  }

  private show(status: LaneStatus | undefined): void {
    setEntry(this.using.store, "lanes", this.caseId, status);
  }

  /** Gives the time to wait before the next try. */
  private async tryFirstInLine(): Promise<number> {
    const { records, store, deliver, parts } = this.using;
    const id = this.firstInLine()?.id;
    // Another tab may have had the turn before, and sent it.
    await records.refreshLine(id);
    const item = this.firstInLine();
    if (!item || item.id !== id || this.round.signal.aborted) return 0;
    if (id !== this.itemId) this.startAfresh();
    // "Offline" stays until bytes move, so that the bubble does not flicker at each try.
    if (id !== this.itemId || store.getState().lanes[this.caseId] === "failed") this.show("sending");
    this.itemId = id;
    this.lastMovedAt = parts.clock.now();
    try {
      await deliver(item, {
        signal: this.round.signal,
        earlierStalls: this.stalls,
        onHeadway: (photoId) => {
          this.lastMovedAt = parts.clock.now();
          if (store.getState().lanes[this.caseId] === "offline") this.regainedAt = this.lastMovedAt;
          if (photoId && !this.arrivedPhotoIds.has(photoId)) {
            this.arrivedPhotoIds.add(photoId);
            this.startAfresh();
          }
          this.show("sending");
        },
      });
      return 0;
    } catch (error) {
      return this.round.signal.aborted ? 0 : this.answerTo(error, item);
    }
  }

  private async answerTo(error: unknown, item: Outgoing): Promise<number> {
    const { records, parts } = this.using;
    const setback = setbackOf(error);
    if (setback.kind === "refused") {
      await records.update(item.id, (stored) => ({ ...stored, refusal: setback.reason }));
      parts.onCaseInDoubt(this.caseId);
      return 0;
    }
    this.failures++;
    if (setback.kind === "offline") {
      this.regainedAt = 0;
      this.show("offline");
      return backoffMs(this.failures, parts.random());
    }
    if (error instanceof Stall) this.stalls++;
    const givenUp = ++this.busyAnswers > RETRIES_WHEN_BUSY;
    this.show(givenUp ? "failed" : "retrying");
    return givenUp ? Infinity : backoffMs(this.failures, parts.random(), setback.retryAfterSeconds);
  }

  private async wait(ms: number): Promise<void> {
    const { signal } = this.round;
    const callOff = ms === Infinity ? undefined : this.using.parts.clock.after(ms, () => this.round.abort());
    this.waiting = true;
    this.cutShort = false;
    await new Promise((resolve) => signal.addEventListener("abort", resolve));
    this.waiting = false;
    callOff?.();
  }
}
