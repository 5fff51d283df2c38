import { SECOND_MS } from '@home-care-clock/domain';
import pg from 'pg';

import { PUSH_CHANNEL, type PushEvent } from './push-events';
import { createClientConfig } from '../database/connection';

const LISTEN_TIMEOUT_MS = 10 * SECOND_MS;

export interface PushListenerCallbacks {
  onEvent: (event: PushEvent) => void;
  /** Events are lost from this call until `ensureListening` next resolves. */
  onDisconnect: () => void;
}

/** This instance's LISTEN connection. */
export class PushListener {
  private connection: { client: pg.Client; connected: Promise<unknown> } | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly callbacks: PushListenerCallbacks,
  ) {}

  /** Connects if necessary. Repeating LISTEN is harmless, and proves that the connection works. */
  async ensureListening(): Promise<void> {
    if (!this.connection) {
      const newClient = this.createClient();
      this.connection = { client: newClient, connected: newClient.connect() };
    }
    const { client, connected } = this.connection;
    try {
      await connected;
      await client.query(`listen ${PUSH_CHANNEL}`);
    } catch (error) {
      await this.discardClient(client);
      throw error;
    }
  }

  async close(): Promise<void> {
    if (this.connection) await this.discardClient(this.connection.client);
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      ...createClientConfig(this.databaseUrl),
      pipeline: true,
      query_timeout: LISTEN_TIMEOUT_MS,
    });
    client.on('error', () => void this.discardClient(client));
    client.on('notification', ({ payload }) => {
      if (payload) this.callbacks.onEvent(JSON.parse(payload));
    });
    return client;
  }

  private async discardClient(client: pg.Client): Promise<void> {
    if (this.connection?.client !== client) return;
    this.connection = undefined;
    this.callbacks.onDisconnect();
    await client.end();
  }
}
