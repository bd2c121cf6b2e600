import '@sdc/dev/test/support/seed-property-tests';

export { default as fc } from 'fast-check';
