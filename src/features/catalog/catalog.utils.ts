import {ModelInput, type RatingFilter} from '@pumpsetu/domain';
import * as v from 'valibot';

const {hp, phase, stage} = ModelInput.entries;
const RatingParams = v.object({
  hp: v.fallback(v.optional(hp), undefined),
  phase: v.fallback(v.optional(phase), undefined),
  stage: v.fallback(v.optional(stage), undefined),
});

/** Parses the rating filter from route params. An invalid value is ignored. */
export function parseRatingFilter(
  params: ScreenParams['Catalog'],
): RatingFilter {
  return v.parse(RatingParams, params);
}
