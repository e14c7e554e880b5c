import { addSurvey } from '../../content';
import { sqlFunction } from '../attempts';
import { OWNER, SIGNED_IN } from '../scene';

export const functions = {
  ...sqlFunction('my_responses', OWNER, (scene) => scene.answeredSurvey().then(() => ({}))),
  ...sqlFunction('submit_response', SIGNED_IN, () =>
    addSurvey().then(({ id, answers }) => ({ survey: id, given_answers: answers({ single: 'Trees' }) })),
  ),
  'edge function delete-account': {
    'their own': [[...SIGNED_IN, 'deleted'], (client) => client.functions.invoke('delete-account')],
  },
};
