import { openFirestore, runOperatorCommand } from './operatorCommand.js';
import { parseOrganizationOptions, saveOrganization } from './organizations/saveOrganization.js';

const OPTIONS = Object.fromEntries(
  ['id', 'name', 'type', 'seats', 'admin'].map((name) => [name, { type: 'string' }]),
);

await runOperatorCommand(OPTIONS, async ({ values }) => {
  const options = parseOrganizationOptions(values);
  await saveOrganization(await openFirestore(values.project), options);
  console.log(
    `Saved "${options.name}" with ${options.seats} seats and the administrator ${options.admin}.`,
  );
});
