export const home = {
  addFavorite: 'Add {{name}} to favourites',
  removeFavorite: 'Remove {{name}} from favourites',
  saveFailed: "Couldn't save the change. {{cause}}",
} as const;
