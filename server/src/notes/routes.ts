import type { FastifyInstance } from 'fastify';

import { listNotes } from './queries';
import { createNote } from './service';
import { registerRoute } from '../http/register-route';

export function registerNoteRoutes(app: FastifyInstance): void {
  registerRoute(app, 'listNotes', listNotes);
  registerRoute(app, 'createNote', createNote);
}
