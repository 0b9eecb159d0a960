export const tileConfig = {
  tileUrl: 'https://maps.invalid/{z}/{x}/{y}.png',
  darkTileUrl: 'https://maps.invalid/dark/{z}/{x}/{y}.png',
  attribution: '©TomTom',
  attributionUrl: 'https://maps.invalid/copyrights',
};
