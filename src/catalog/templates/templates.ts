import { foxAndMoon } from './bookCovers/foxAndMoon';
import { longWayToShore } from './bookCovers/longWayToShore';
import { achievement } from './certificates/achievement';
import { farmersMarket } from './flyers/farmersMarket';
import { grandOpening } from './flyers/grandOpening';
import { hiring } from './flyers/hiring';
import { lostCat } from './flyers/lostCat';
import { potteryWorkshop } from './flyers/potteryWorkshop';
import { littleFig } from './menus/littleFig';
import { conferenceBadge } from './nameBadges/conferenceBadge';
import { helloTiger } from './nameBadges/helloTiger';
import { funRun } from './posters/funRun';
import { goldenHour } from './posters/goldenHour';
import { jazzNight } from './posters/jazzNight';
import { overprint } from './posters/overprint';
import { picturePalace } from './posters/picturePalace';
import { scienceFair } from './posters/scienceFair';
import { type Template } from './template';

/** In gallery order. */
export const TEMPLATES: readonly Template[] = [
  goldenHour,
  jazzNight,
  scienceFair,
  funRun,
  overprint,
  picturePalace,
  grandOpening,
  hiring,
  potteryWorkshop,
  lostCat,
  farmersMarket,
  littleFig,
  achievement,
  helloTiger,
  conferenceBadge,
  longWayToShore,
  foxAndMoon,
];
