import type { Feature } from '../core/feature';
import { updateProfileHandler } from './updateProfile';

export const profileFeature: Feature = { callables: [updateProfileHandler] };
