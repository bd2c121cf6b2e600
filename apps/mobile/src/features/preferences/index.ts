export { useListMembership, usePreference, useUpdatePreferences } from './use-preferences';
