import './setUpProperties';
import { closeTown, emptyTown } from './town';

beforeEach(emptyTown);
afterAll(closeTown);
