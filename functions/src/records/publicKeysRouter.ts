import { PUBLIC_KEYS_PATH } from '@lanyard/domain/records/seals';
import { Router } from 'express';
import type { Context } from '../core/context';

export function createPublicKeysRouter(context: Context): Router {
  return Router().get(PUBLIC_KEYS_PATH, (_request, response) => {
    // An independent checker on any origin may read the keys.
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'public, max-age=300' });
    response.json(context.settings.signingPublicKeys);
  });
}
