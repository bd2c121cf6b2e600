export { FirstRunScreen as default } from '../features/admin';
