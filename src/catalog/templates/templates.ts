import { foxAndMoon } from './bookCovers/foxAndMoon';
import { longWayToShore } from './bookCovers/longWayToShore';
import { folkThanks } from './cards/folkThanks';
import { reedbank } from './cards/reedbank';
import { achievement } from './certificates/achievement';
import { courseCompletion } from './certificates/courseCompletion';
import { starReader } from './certificates/starReader';
import { farmersMarket } from './flyers/farmersMarket';
import { grandOpening } from './flyers/grandOpening';
import { hiring } from './flyers/hiring';
import { lostCat } from './flyers/lostCat';
import { potteryWorkshop } from './flyers/potteryWorkshop';
import { cocktailHour } from './invitations/cocktailHour';
import { gardenArch } from './invitations/gardenArch';
import { littleLion } from './invitations/littleLion';
import { floristInvoice } from './invoices/floristInvoice';
import { studioInvoice } from './invoices/studioInvoice';
import { fornoRosso } from './menus/fornoRosso';
import { littleFig } from './menus/littleFig';
import { velvetHour } from './menus/velvetHour';
import { conferenceBadge } from './nameBadges/conferenceBadge';
import { helloTiger } from './nameBadges/helloTiger';
import { funRun } from './posters/funRun';
import { goldenHour } from './posters/goldenHour';
import { jazzNight } from './posters/jazzNight';
import { overprint } from './posters/overprint';
import { picturePalace } from './posters/picturePalace';
import { scienceFair } from './posters/scienceFair';
import { editorialResume } from './resumes/editorialResume';
import { sidebarResume } from './resumes/sidebarResume';
import { backToSchool } from './social/backToSchool';
import { bigSale } from './social/bigSale';
import { citrusFizz } from './social/citrusFizz';
import { neonTide } from './social/neonTide';
import { slowGarden } from './social/slowGarden';
import { stillwater } from './social/stillwater';
import { type Template } from './template';

/** In gallery order. Categories alternate, so that the first screen shows the range. */
export const TEMPLATES: readonly Template[] = [
  jazzNight,
  bigSale,
  goldenHour,
  achievement,
  gardenArch,
  grandOpening,
  littleFig,
  scienceFair,
  citrusFizz,
  funRun,
  helloTiger,
  longWayToShore,
  littleLion,
  hiring,
  fornoRosso,
  starReader,
  neonTide,
  potteryWorkshop,
  folkThanks,
  sidebarResume,
  backToSchool,
  picturePalace,
  farmersMarket,
  reedbank,
  studioInvoice,
  slowGarden,
  foxAndMoon,
  lostCat,
  cocktailHour,
  overprint,
  stillwater,
  velvetHour,
  courseCompletion,
  floristInvoice,
  conferenceBadge,
  editorialResume,
];
