export { FavoriteButton } from './favorite-button';
export { useListMembership, usePreference, useUpdatePreferences } from './use-preferences';
