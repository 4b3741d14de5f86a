import { runCase, type Case } from './operations';
import { registerMain } from './registerMain';

export type TestOutput = ReturnType<typeof runCase>[];

registerMain((cases: Case[]) => cases.map(runCase));
