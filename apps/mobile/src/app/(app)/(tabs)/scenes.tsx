export { ScenesScreen as default } from '../../../features/scenes';
