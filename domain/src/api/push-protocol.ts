import { z } from 'zod';

import { pushMessageSchema } from '../schemas/notification';
import { idSchema } from '../schemas/primitives';

export const PUSH_SOCKET_PATH = '/push';

/** JavaScript clients cannot observe ping frames, so the server sends `heartbeat` messages. */
export const PUSH_HEARTBEAT_INTERVAL_MS = 25_000;

/** The client's first and only message. `pushToken` must already be registered. */
export const pushHandshakeSchema = z.object({
  accessToken: z.string().max(2000),
  pushToken: idSchema,
});

export const pushFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('notification'), message: pushMessageSchema }),
]);

export type PushHandshake = z.infer<typeof pushHandshakeSchema>;
export type PushFrame = z.infer<typeof pushFrameSchema>;
