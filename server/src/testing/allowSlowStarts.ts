import { jest } from '@jest/globals';

// A suite starts a database, and some start whole processes.
jest.setTimeout(120_000);
