const mainPalette = {
  land: '#EDEAE1',
  park: '#D2E7C7',
  wood: '#C6DFBD',
  grounds: '#F3ECD6',
  pitch: '#C9E2BF',
  water: '#C5DEEE',
  building: '#DAD4C6',
  house: '#E2DED2',
  railway: '#BDB8AD',
  streetCasing: '#E0DBCE',
  street: '#FFFFFF',
  mainStreet: '#FDF1CF',
  labelHalo: '#FAF9F5',
  labels: {
    town: '#3C464E',
    landmark: '#6B5B45',
    park: '#3F6238',
    water: '#3F6A88',
    street: '#5C646B',
  },
};
export type TilePalette = typeof mainPalette;

const nightPalette: TilePalette = {
  land: '#252E34',
  park: '#284033',
  wood: '#24392E',
  grounds: '#32362F',
  pitch: '#2B4636',
  water: '#1E3A4F',
  building: '#3A454C',
  house: '#2D373E',
  railway: '#56626A',
  streetCasing: '#212A2F',
  street: '#414D55',
  mainStreet: '#5D5A48',
  labelHalo: '#20282D',
  labels: {
    town: '#ECEAE4',
    landmark: '#D9CBB0',
    park: '#A5CFA2',
    water: '#98C0DC',
    street: '#BCC5CA',
  },
};

/** By the name of TomTom's raster style. */
export const tilePalettes = { main: mainPalette, night: nightPalette };
