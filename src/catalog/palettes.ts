import { type Color } from '../document/paint';

export interface Palette {
  name: string;
  /** Darkest first. */
  colors: readonly [Color, ...Color[]];
}

/** Color schemes for a whole design. Each spans dark to light, so that any layout keeps its contrast. */
export const PALETTES: readonly Palette[] = [
  { name: 'Sunset', colors: ['#2B1240', '#9C2A6B', '#F2613F', '#FFC15E', '#FFF4E4'] },
  { name: 'Ocean', colors: ['#0A2342', '#14628C', '#2CA6B8', '#F6C88F', '#F2FAFA'] },
  { name: 'Forest', colors: ['#16281E', '#2F6243', '#8AA45B', '#E3C16F', '#F7F4E6'] },
  { name: 'Candy', colors: ['#301A5E', '#7A3FE0', '#FF5FA2', '#7EE8D0', '#FFF3F8'] },
  { name: 'Terracotta', colors: ['#33201A', '#A8432A', '#7E9181', '#E9B384', '#FBF1E3'] },
  { name: 'Citrus', colors: ['#17352B', '#1F7A4D', '#FF7F2A', '#F9DC3C', '#FFFCEB'] },
  { name: 'Berry', colors: ['#2E0A1E', '#85143F', '#DB4A72', '#F7B2BD', '#FFF2F0'] },
  { name: 'Royal', colors: ['#0F1838', '#27408B', '#B8893B', '#E8D29B', '#FBF8F0'] },
  { name: 'Retro', colors: ['#26262E', '#1D6F73', '#E0532F', '#F0B53E', '#F5EAD3'] },
  { name: 'Lavender', colors: ['#262140', '#5B4B9A', '#9C89D9', '#F5CBA7', '#F8F5FF'] },
  { name: 'Electric', colors: ['#0B0B1F', '#2540F0', '#FF4F79', '#D4FA3C', '#FFFFFF'] },
  { name: 'Graphite', colors: ['#141416', '#4A4B52', '#8E9099', '#CFD0D6', '#FAFAFA'] },
];

/** Black and white, then bright, soft, deep and neutral colors. */
// prettier-ignore
export const CURATED_COLORS: readonly Color[] = [
  '#000000', '#FFFFFF',
  '#E5322D', '#FF7A29', '#FFCF24', '#2DB55D', '#12B5CB', '#2563EB', '#7C3AED', '#EC4899',
  '#FFB3AE', '#FFD0A8', '#FFF0A8', '#B9EBC5', '#B3ECF2', '#BBD2FF', '#D9C8FF', '#FFC9E3',
  '#7F1420', '#8A3A0E', '#B8893B', '#14532D', '#0E5560', '#14213D', '#3B1675', '#7A1F4F',
  '#33323B', '#605F6D', '#9A99A6', '#D4D4DC', '#EAD6B8', '#FFF6E9',
];

export const GRADIENT_PRESETS: readonly Palette[] = [
  { name: 'Sunrise', colors: ['#FFD166', '#FF5E62'] },
  { name: 'Dusk', colors: ['#25104F', '#B02872', '#FF7A45'] },
  { name: 'Lagoon', colors: ['#5EEAD4', '#2563EB'] },
  { name: 'Orchid', colors: ['#F472B6', '#6D28D9'] },
  { name: 'Meadow', colors: ['#D9F99D', '#15803D'] },
  { name: 'Peach', colors: ['#FFF1E0', '#FFB3AE'] },
  { name: 'Gold', colors: ['#A67C2E', '#F6E3A1', '#B8893B'] },
  { name: 'Midnight', colors: ['#27408B', '#0B0B1F'] },
];
