import { z } from 'zod';
import { languageCodeSchema, nameSchema } from '../fields';
import { defineCallable } from './callable';

/** A field that is absent or null keeps its value. */
export const updateProfile = defineCallable({
  name: 'updateProfile',
  request: z.object({ displayName: nameSchema.nullish(), preferredLanguage: languageCodeSchema.nullish() }),
  response: z.object({}),
});
