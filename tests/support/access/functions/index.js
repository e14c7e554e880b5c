import { functions as account } from './account';
import { functions as content } from './content';
import { functions as push } from './push';
import { functions as reports } from './reports';
import { functions as staff } from './staff';

/** By object and attempt: who may, and how to try. */
export const functions = { ...account, ...content, ...push, ...reports, ...staff };
