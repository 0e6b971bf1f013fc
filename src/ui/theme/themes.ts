import { type ThemeId } from '../../storage/records/settings';

export interface ThemeColors {
  background: string;
  /** Cards, sheets and bars. */
  surface: string;
  /** Fields, chips and tracks. */
  surfaceMuted: string;
  /** The selected segment on a muted track. */
  surfaceRaised: string;
  /** The area around a page. */
  workspace: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  /** Text on an accent or danger fill. */
  onAccent: string;
  accentMuted: string;
  danger: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  name: ThemeId;
  label: string;
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const THEMES: Record<ThemeId, Theme> = {
  light: {
    name: 'light',
    label: 'Light',
    scheme: 'light',
    colors: {
      background: '#F7F7F9',
      surface: '#FFFFFF',
      surfaceMuted: '#EFEFF3',
      surfaceRaised: '#FFFFFF',
      workspace: '#E7E7EC',
      border: '#DEDEE5',
      text: '#17161D',
      textMuted: '#605F6D',
      accent: '#5136E8',
      onAccent: '#FFFFFF',
      accentMuted: '#ECE8FF',
      danger: '#C22A2A',
    },
  },
  sand: {
    name: 'sand',
    label: 'Sand',
    scheme: 'light',
    colors: {
      background: '#FAF6EF',
      surface: '#FFFDF9',
      surfaceMuted: '#F2EBDF',
      surfaceRaised: '#FFFDF9',
      workspace: '#E9E5DE',
      border: '#E3DACA',
      text: '#231C14',
      textMuted: '#685D4E',
      accent: '#AD4316',
      onAccent: '#FFFFFF',
      accentMuted: '#FBE7DA',
      danger: '#B7222F',
    },
  },
  mint: {
    name: 'mint',
    label: 'Mint',
    scheme: 'light',
    colors: {
      background: '#F3F8F5',
      surface: '#FFFFFF',
      surfaceMuted: '#E8F1EC',
      surfaceRaised: '#FFFFFF',
      workspace: '#E2E8E5',
      border: '#D5E1DA',
      text: '#11201A',
      textMuted: '#52645B',
      accent: '#086B4B',
      onAccent: '#FFFFFF',
      accentMuted: '#D9F2E6',
      danger: '#BE2A2A',
    },
  },
  dark: {
    name: 'dark',
    label: 'Dark',
    scheme: 'dark',
    colors: {
      background: '#111114',
      surface: '#1C1C21',
      surfaceMuted: '#29292F',
      surfaceRaised: '#43434C',
      workspace: '#0B0B0D',
      border: '#35353D',
      text: '#F4F4F7',
      textMuted: '#A5A4B1',
      accent: '#A899FF',
      onAccent: '#16103A',
      accentMuted: '#2D2850',
      danger: '#FF8A85',
    },
  },
  ocean: {
    name: 'ocean',
    label: 'Ocean',
    scheme: 'dark',
    colors: {
      background: '#0A1520',
      surface: '#122130',
      surfaceMuted: '#1B2F42',
      surfaceRaised: '#31506B',
      workspace: '#080E15',
      border: '#284056',
      text: '#EDF5FB',
      textMuted: '#9BB1C4',
      accent: '#58CCF5',
      onAccent: '#04202D',
      accentMuted: '#133A50',
      danger: '#FF938C',
    },
  },
  plum: {
    name: 'plum',
    label: 'Plum',
    scheme: 'dark',
    colors: {
      background: '#19101B',
      surface: '#251928',
      surfaceMuted: '#342438',
      surfaceRaised: '#533D59',
      workspace: '#100B11',
      border: '#45324A',
      text: '#FAF1FA',
      textMuted: '#BBA6BE',
      accent: '#FF94C9',
      onAccent: '#380A22',
      accentMuted: '#4A233F',
      danger: '#FFA184',
    },
  },
};
