import { runCheckInScenario } from './checkInScenario';
import { runColouringScenario } from './colouringScenario';
import { runFailureScenario } from './failureScenario';
import { runJournalScenario } from './journalScenario';
import { runPhotoScenario } from './photoScenario';
import type { Scenario } from './Scenario';

/** Together these visit every screen and state. The screenshots and the accessibility test both use them. */
export const SCENARIOS: Record<string, Scenario> = {
  'check-in': runCheckInScenario,
  colouring: runColouringScenario,
  journal: runJournalScenario,
  photo: runPhotoScenario,
  failure: runFailureScenario,
};
