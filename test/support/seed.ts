import { configureGlobal } from 'fast-check';

// Property tests are repeatable. Set SEED to explore other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 1) });
