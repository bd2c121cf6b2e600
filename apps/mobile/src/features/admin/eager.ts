export { useIsAdmin } from './admin-queries';
