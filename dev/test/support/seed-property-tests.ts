import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 1) });
