import * as accountScenarios from './accountScenarios';
import * as communityScenarios from './communityScenarios';
import * as faultScenarios from './faultScenarios';
import * as practiceScenarios from './practiceScenarios';
import type { Scenario } from './scenario';

/** Every screen, sheet and state, for the screenshots and the accessibility checks. */
export const SCENARIOS: Record<string, Scenario> = {
  ...practiceScenarios,
  ...accountScenarios,
  ...communityScenarios,
  ...faultScenarios,
};
