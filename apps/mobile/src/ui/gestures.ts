// Separate from index.ts, because Gesture Handler and Reanimated must stay out of the first load.
export { Dial } from './inputs/dial';
export {
  bindStepActions,
  createHorizontalPan,
  DRAG_THRESHOLD,
} from './inputs/horizontal-adjustment';
export { Slider } from './inputs/slider';
