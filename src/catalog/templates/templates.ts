import { goldenHour } from './posters/goldenHour';
import { type Template } from './template';

/** In gallery order. */
export const TEMPLATES: readonly Template[] = [goldenHour];
