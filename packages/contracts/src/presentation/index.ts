export * from '../api/presentation';
export * from './device-icons';
export * from './device-kinds';
export * from './device-states';
export * from './param-roles';
export * from './present-device';
export * from './present-param';
export * from './value-format';
export { COMMON_UNITS } from './quantities';
