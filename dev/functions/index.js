import { createDevDependencies } from './dependencies.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

export const api = createFunctions({ createDependencies: createDevDependencies });
