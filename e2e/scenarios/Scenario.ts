import type { Page } from '@playwright/test';

/** Drives a fresh install through a series of states, and calls `visitState` in each. */
export type Scenario = (page: Page, visitState: (stateName: string) => Promise<void>) => Promise<void>;
