import { createAuthFunctions } from './auth/index.js';
import { createFunctionBuilder } from './functionBuilder.js';

/**
 * Builds every function. `createDependencies` runs on the first request, because secrets and
 * parameters have no value while the CLI discovers the functions.
 */
export function createFunctions({ createDependencies, secrets = [] }) {
  const builder = createFunctionBuilder({ createDependencies, secrets });
  return {
    ...createAuthFunctions(builder),
  };
}
