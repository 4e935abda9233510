import { createAccountFunctions } from './account/index.js';
import { createAuthFunctions } from './auth/index.js';
import { createFunctionBuilder } from './functionBuilder.js';
import { createMediaFunctions } from './media/index.js';
import { createOrganizationFunctions } from './organizations/index.js';
import { createPasskeyFunctions } from './passkeys/index.js';
import { createPayabilityFunctions } from './payability/index.js';

/**
 * Builds every function. `createDependencies` runs on the first request, because secrets and
 * parameters have no value while the CLI discovers the functions.
 */
export function createFunctions({ createDependencies, secrets = [] }) {
  const builder = createFunctionBuilder({ createDependencies, secrets });
  return {
    ...createAuthFunctions(builder),
    ...createPasskeyFunctions(builder),
    ...createAccountFunctions(builder),
    ...createOrganizationFunctions(builder),
    ...createMediaFunctions(builder),
    ...createPayabilityFunctions(builder),
  };
}
