import * as v from 'valibot';
import { surveyTexts } from '@/constants/texts/surveys';
import { byId, type Listing } from '../listing';
import { dotted } from '../phrases';

export const resultsSchema = v.object({
  id: v.string(),
  responses: v.number(),
  questions: v.array(
    v.object({
      id: v.string(),
      text: v.string(),
      answered: v.number(),
      options: v.array(v.object({ label: v.string(), count: v.number(), percent: v.number() })),
    }),
  ),
});

export const commentSchema = v.object({
  id: v.string(),
  surveyId: v.string(),
  /** `number` is the question's, from 1. Several may have the same text, such as "Why?". */
  texts: v.array(v.object({ number: v.number(), question: v.string(), answer: v.string() })),
});

export type Results = v.InferOutput<typeof resultsSchema>;
export type Comment = v.InferOutput<typeof commentSchema>;

export const allResults: Listing<Results> = { key: 'results/all', includes: () => true, compare: byId };

export const commentListing = (surveyId: string): Listing<Comment> => ({
  key: `comments/on/${surveyId}`,
  includes: (comment) => comment.surveyId === surveyId,
  compare: byId,
});

/** How many took part, and what led in the first question, which is named: it need not be the one in the title. */
export function resultsSummary({ responses, questions }: Results): string {
  const { text = '', options = [] } = questions[0] ?? {};
  const most = Math.max(1, ...options.map(({ count }) => count));
  const leaders = options.filter(({ count }) => count === most);
  return dotted(
    surveyTexts.responses(responses),
    leaders[0] &&
      surveyTexts.mostChosen(
        text,
        leaders.map(({ label }) => label),
        surveyTexts.share(leaders[0].percent, most),
      ),
  );
}
