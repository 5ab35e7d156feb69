import { createStore } from 'zustand';

import { ApiError } from '../../../api/apiError';
import { getRetryDelayMs } from '../../../api/backoff';
import type { Pack } from '../../../api/schema';
import { isPendingEdit, type QueuedEdit } from './edit';

/** Applied edits are kept to overlay cached data that has not been refetched since. */
const MAX_APPLIED_EDIT_COUNT = 100;

export type EditOutcome = { status: 'applied'; pack?: Pack } | { status: 'queued' };

interface EditRefusal {
  edit: QueuedEdit;
  error: unknown;
}

export interface EditStorage {
  load(): Promise<QueuedEdit[]>;
  save(edits: QueuedEdit[]): Promise<void>;
}

interface EditQueueState {
  /** Applied edits, then pending ones, oldest first. */
  edits: QueuedEdit[];
  /** Refusals that no caller was waiting for, until the user dismisses them. */
  refusals: EditRefusal[];
  /** Consecutive failed attempts to send the first pending edit. */
  failureCount: number;
}

interface EditQueueOptions {
  sendEdit: (edit: QueuedEdit) => Promise<Pack | undefined>;
  isOffline: () => boolean;
  /** Called after the server applied or refused `edit`. */
  onSettled: (edit: QueuedEdit) => void;
  onError: (error: unknown) => void;
}

interface Waiter {
  resolve: (outcome: EditOutcome) => void;
  reject: (error: unknown) => void;
}

/** Persists each edit before sending it, and sends edits one at a time, in order, with back-off. */
export class EditQueue {
  readonly store = createStore<EditQueueState>(() => ({ edits: [], refusals: [], failureCount: 0 }));
  private readonly waitersByEditId = new Map<string, Waiter>();
  private storage: EditStorage | undefined;
  private lastSave = Promise.resolve();
  private isRunning = false;
  private isSending = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: EditQueueOptions) {}

  async start(storage: EditStorage): Promise<void> {
    this.storage = storage;
    await storage.load().then((edits) => this.store.setState({ edits }), this.options.onError);
    this.isRunning = true;
    this.replay();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
    this.releaseWaiters();
  }

  enqueue(edit: QueuedEdit): void {
    this.setEdits([...this.edits, edit]);
    void this.sendPendingEdits();
  }

  /** Enqueues `edit` and rejects if the server refuses it. Resolves as `queued` as soon as it has to wait. */
  submit(edit: QueuedEdit): Promise<EditOutcome> {
    return new Promise((resolve, reject) => {
      this.waitersByEditId.set(edit.id, { resolve, reject });
      this.enqueue(edit);
    });
  }

  /** Sends pending edits without waiting out the back-off. */
  replay(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.sendPendingEdits();
  }

  dismissRefusal(editId: string): void {
    this.store.setState(({ refusals }) => ({ refusals: refusals.filter(({ edit }) => edit.id !== editId) }));
  }

  /** Call when the cached data that applied edits overlay is removed. */
  discardAppliedEdits(): Promise<void> {
    this.setEdits(this.edits.filter(isPendingEdit));
    return this.lastSave;
  }

  private get edits(): QueuedEdit[] {
    return this.store.getState().edits;
  }

  private canSend(): boolean {
    return this.isRunning && this.retryTimer === undefined && !this.options.isOffline();
  }

  private setEdits(edits: QueuedEdit[]): void {
    this.store.setState({ edits });
    this.lastSave = this.lastSave.then(() => this.storage?.save(edits)).catch(this.options.onError);
  }

  private async sendPendingEdits(): Promise<void> {
    if (!this.canSend()) return this.releaseWaiters();
    const edit = this.edits.find(isPendingEdit);
    if (!edit || this.isSending) return;

    this.isSending = true;
    await this.lastSave;
    try {
      const pack = await this.options.sendEdit(edit);
      if (this.isRunning) this.markApplied(edit, pack);
    } catch (error) {
      if (this.isRunning) this.handleFailure(edit, error);
    }
    this.isSending = false;
    await this.sendPendingEdits();
  }

  private markApplied(edit: QueuedEdit, pack: Pack | undefined): void {
    const index = this.edits.indexOf(edit);
    const appliedEdits = [...this.edits.slice(0, index), { ...edit, appliedAtMs: Date.now(), pack }];
    this.setEdits([...appliedEdits.slice(-MAX_APPLIED_EDIT_COUNT), ...this.edits.slice(index + 1)]);
    this.waitersByEditId.get(edit.id)?.resolve({ status: 'applied', pack });
    this.settleEdit(edit);
  }

  private handleFailure(edit: QueuedEdit, error: unknown): void {
    if (error instanceof ApiError && !error.isRefusal) return this.scheduleRetry(error);
    if (!(error instanceof ApiError)) this.options.onError(error);

    this.setEdits(this.edits.filter((other) => other !== edit));
    const waiter = this.waitersByEditId.get(edit.id);
    if (waiter) waiter.reject(error);
    else this.store.setState(({ refusals }) => ({ refusals: [...refusals, { edit, error }] }));
    this.settleEdit(edit);
  }

  private settleEdit(edit: QueuedEdit): void {
    this.waitersByEditId.delete(edit.id);
    this.store.setState({ failureCount: 0 });
    this.options.onSettled(edit);
  }

  private scheduleRetry({ retryAfterS = 0 }: ApiError): void {
    const { failureCount } = this.store.getState();
    const delayMs = Math.max(getRetryDelayMs(failureCount), retryAfterS * 1000);
    this.retryTimer = setTimeout(() => this.replay(), delayMs);
    this.store.setState({ failureCount: failureCount + 1 });
  }

  private releaseWaiters(): void {
    this.waitersByEditId.forEach((waiter) => waiter.resolve({ status: 'queued' }));
    this.waitersByEditId.clear();
  }
}
