import { type AssetSection } from '../asset';
import { ANIMAL_SECTION } from './animalShapes';
import { ARROW_SECTION, BASIC_SECTION, LINE_SECTION, STAR_SECTION } from './geometricShapes';
import { BADGE_SECTION, BANNER_SECTION, SPEECH_BUBBLE_SECTION } from './labelShapes';
import { BLOB_SECTION, NATURE_SECTION } from './organicShapes';

export const SHAPE_SECTIONS: readonly AssetSection[] = [
  BASIC_SECTION,
  STAR_SECTION,
  LINE_SECTION,
  ARROW_SECTION,
  SPEECH_BUBBLE_SECTION,
  BANNER_SECTION,
  BADGE_SECTION,
  BLOB_SECTION,
  NATURE_SECTION,
  ANIMAL_SECTION,
];
