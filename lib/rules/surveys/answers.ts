import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { surveyTexts } from '@/constants/texts/surveys';
import { latestFirst, type Listing } from '../listing';
import { typedText } from '../typedText';
import { instant } from '../values';
import type { Question } from './survey';

export const SCALE = [1, 2, 3, 4, 5];

const answerSchema = v.union([v.string(), v.number(), v.array(v.string())]);

export type Answer = v.InferOutput<typeof answerSchema>;
/** By question id. In a form, a question not yet answered holds empty text or an empty list. */
export type Answers = Record<string, Answer>;

/** Under the id of its survey, since a person has only one. */
export const responseSchema = v.object({
  id: v.string(),
  submittedAt: instant,
  answers: v.array(v.tuple([v.string(), answerSchema])),
});

export type SurveyResponse = v.InferOutput<typeof responseSchema>;

export const myResponses: Listing<SurveyResponse> = {
  key: 'responses/mine',
  includes: () => true,
  compare: latestFirst((response) => response.submittedAt),
};

const isGiven = (answer: Answer): boolean => typeof answer === 'number' || answer.length > 0;

const blankAnswer = ({ type }: Question): Answer => (type === 'multi' ? [] : '');

export const blankAnswers = (questions: Question[]): Answers =>
  Object.fromEntries(questions.map((question) => [question.id, blankAnswer(question)]));

const answerTo = ({ type, required }: Question): v.GenericSchema<Answer, Answer> =>
  v.pipe(
    (type === 'text' ? typedText(0, limits.answer) : answerSchema) as v.GenericSchema<Answer, Answer>,
    v.check((answer) => !required || isGiven(answer), surveyTexts.answerNeeded),
  );

/** Checks a form's answers, and leaves out the questions that were skipped. */
export const answersSchema = (questions: Question[]): v.GenericSchema<unknown, Answers> =>
  v.pipe(
    v.object(
      Object.fromEntries(
        questions.map((question) => [question.id, v.optional(answerTo(question), blankAnswer(question))]),
      ),
    ),
    v.transform((answers) => Object.fromEntries(Object.entries(answers).filter(([, answer]) => isGiven(answer)))),
  );
