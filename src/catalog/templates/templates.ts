import { littleFig } from './menus/littleFig';
import { goldenHour } from './posters/goldenHour';
import { jazzNight } from './posters/jazzNight';
import { type Template } from './template';

/** In gallery order. */
export const TEMPLATES: readonly Template[] = [goldenHour, jazzNight, littleFig];
