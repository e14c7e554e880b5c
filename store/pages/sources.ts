import { fetchDeclaration } from '@/lib/queries/declaration';
import type { Body } from '@/lib/rules/richText/body';
import { selectNow } from '../core/clock';
import type { Read } from '../core/reads/load';
import { declarationArrived } from './slice';

export const declarationRead: Read<Body[]> = {
  key: 'declaration',
  fetch: fetchDeclaration,
  apply: (bodies) => (dispatch, getState) => {
    dispatch(declarationArrived({ bodies, checkedAt: selectNow(getState()) }));
  },
};
