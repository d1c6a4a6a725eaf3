import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const MEDIA_SCENARIOS: Scenarios = {
  'media-lyrics': fromLivedIn({ name: 'lyrics' }),
  'media-filter': fromLivedIn({ name: 'mediaFilter' }),
};
