import { achievement } from './certificates/achievement';
import { littleFig } from './menus/littleFig';
import { conferenceBadge } from './nameBadges/conferenceBadge';
import { helloTiger } from './nameBadges/helloTiger';
import { goldenHour } from './posters/goldenHour';
import { jazzNight } from './posters/jazzNight';
import { type Template } from './template';

/** In gallery order. */
export const TEMPLATES: readonly Template[] = [
  goldenHour,
  jazzNight,
  littleFig,
  achievement,
  helloTiger,
  conferenceBadge,
];
