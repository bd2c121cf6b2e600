export { BatchScreen } from './batch-screen';
