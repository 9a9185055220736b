import fc from 'fast-check';

// The repository's own seeding script is an ES module, and would seed another copy of fast-check.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270106) });
