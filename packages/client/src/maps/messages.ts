export const mapMessages = {
  unavailable: 'The map cannot load right now.',
  retry: 'Try again',
  searching: 'Searching…',
  noSearchResults: 'Nothing found. Try a street or postcode, or choose the spot on the map.',
  searchFailed: 'Search is not working right now. Try again later, or choose the spot on the map.',
};
