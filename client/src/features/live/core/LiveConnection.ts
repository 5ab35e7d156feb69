import { z } from 'zod';

import { getRetryDelayMs } from '../../../api/backoff';
import { type LiveCommand, type LiveEvent, liveEventTopicValues } from '../../../api/schema';
import type { Socket, Transport } from '../../../ports/transport';

const SESSION_EXPIRED_CLOSE_CODE = 4401;

type LiveTopic = LiveEvent['topic'];

export interface WatchedPosition {
  lat: number;
  lon: number;
}

interface LiveHandlers {
  onEvent: (topic: LiveTopic) => void;
  onDisconnect: () => void;
  onSessionExpired: () => void;
}

const liveEventSchema = z.object({ topic: z.enum(liveEventTopicValues) });

/** The `/live` WebSocket. While open, it reconnects with back-off and repeats the last `watch` command. */
export class LiveConnection {
  private socket: Socket | undefined;
  private isOpen = false;
  private position: WatchedPosition | undefined;
  private retryIndex = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly transport: Pick<Transport, 'openSocket'>) {}

  open(token: string, handlers: LiveHandlers): void {
    const socket = this.transport.openSocket('/live', {
      onOpen: () => {
        if (socket !== this.socket) return;
        this.isOpen = true;
        this.sendCommand({ type: 'authenticate', token });
        this.sendPosition();
      },
      onMessage: (text) => {
        if (socket === this.socket) this.handleMessage(text, handlers);
      },
      onClose: (code) => {
        if (socket !== this.socket) return;
        this.socket = undefined;
        this.isOpen = false;
        if (code === SESSION_EXPIRED_CLOSE_CODE) return handlers.onSessionExpired();
        this.retryTimer = setTimeout(() => this.open(token, handlers), getRetryDelayMs(this.retryIndex++));
        handlers.onDisconnect();
      },
    });
    this.socket = socket;
  }

  close(): void {
    const { socket } = this;
    clearTimeout(this.retryTimer);
    this.socket = undefined;
    this.isOpen = false;
    this.retryIndex = 0;
    socket?.close();
  }

  /** Subscribes to territory changes around `position`, in addition to the home city. */
  watch(position: WatchedPosition): void {
    this.position = position;
    this.sendPosition();
  }

  private handleMessage(text: string, handlers: LiveHandlers): void {
    // A newer server may send topics that this app does not know.
    const event = liveEventSchema.safeParse(JSON.parse(text));
    if (!event.success) return;

    if (event.data.topic === 'ready') this.retryIndex = 0;
    handlers.onEvent(event.data.topic);
  }

  private sendPosition(): void {
    if (this.isOpen && this.position) this.sendCommand({ type: 'watch', ...this.position });
  }

  private sendCommand(command: LiveCommand): void {
    this.socket?.send(JSON.stringify(command));
  }
}
