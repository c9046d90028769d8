import type { MotorcycleStyle } from './pictures/motorcycle';
import type { DemoHandle } from './riders';

interface DemoBike extends MotorcycleStyle {
  make: string;
  model: string;
  year: number;
  engineCc: number;
  nickname?: string;
}

export const DEMO_GARAGES: Record<DemoHandle, DemoBike[]> = {
  mara: [
    {
      make: 'Ducati',
      model: 'Monster 821',
      year: 2019,
      engineCc: 821,
      nickname: 'Rossa',
      type: 'naked',
      color: '#d62f2f',
    },
    { make: 'Yamaha', model: 'Ténéré 700', year: 2023, engineCc: 689, type: 'adventure', color: '#2456c8' },
    {
      make: 'Honda',
      model: 'CB550',
      year: 1976,
      engineCc: 544,
      nickname: 'Nonna',
      type: 'classic',
      color: '#d98a1f',
    },
  ],
  jonas_w: [
    { make: 'BMW', model: 'F 850 GS', year: 2021, engineCc: 853, type: 'adventure', color: '#e9b71c' },
  ],
  giulia: [
    { make: 'Ducati', model: 'Panigale V2', year: 2022, engineCc: 955, type: 'sport', color: '#d2222a' },
    { make: 'Aprilia', model: 'Tuono 660', year: 2021, engineCc: 659, type: 'naked', color: '#c9cf2a' },
  ],
  jose_moto: [
    { make: 'KTM', model: '890 Duke R', year: 2022, engineCc: 889, type: 'naked', color: '#f26f1d' },
  ],
  ingrid: [
    {
      make: 'Triumph',
      model: 'Bonneville T120',
      year: 2018,
      engineCc: 1200,
      type: 'classic',
      color: '#1f6a4e',
    },
  ],
  tomaz: [
    { make: 'KTM', model: '790 Adventure', year: 2020, engineCc: 799, type: 'adventure', color: '#ee7420' },
  ],
  aiko: [
    { make: 'Kawasaki', model: 'Ninja 400', year: 2022, engineCc: 399, type: 'sport', color: '#4db32e' },
  ],
  luca_b: [
    { make: 'Moto Guzzi', model: 'V7 Special', year: 2017, engineCc: 744, type: 'classic', color: '#9a1f2e' },
    { make: 'Laverda', model: '750 SF', year: 1973, engineCc: 744, type: 'classic', color: '#e8641e' },
  ],
  niamh: [
    { make: 'Triumph', model: 'Street Triple', year: 2023, engineCc: 765, type: 'naked', color: '#dfe3e8' },
  ],
  samir: [{ make: 'Yamaha', model: 'R7', year: 2023, engineCc: 689, type: 'sport', color: '#1f56c4' }],
  elodie: [
    { make: 'Honda', model: 'Africa Twin', year: 2020, engineCc: 1084, type: 'adventure', color: '#cc2a32' },
  ],
  piet: [{ make: 'Yamaha', model: 'MT-07', year: 2021, engineCc: 689, type: 'naked', color: '#1fb5c4' }],
};
