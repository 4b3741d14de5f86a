import { runCase, type Case } from './operations';
import { registerMain } from './registerMain';

registerMain((cases: Case[]) => cases.map(runCase));
