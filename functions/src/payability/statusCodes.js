const PAYABLE_STATUSES = [...'ACRTJ'];
const NOT_PAYABLE_STATUSES = [...'BPEXIGNMDFH'];

/** Maps the fee schedule's ASST SURG indicator to the policy that the app explains. */
export const ASSISTANT_POLICIES = {
  0: 'needsDocumentation',
  1: 'notPayable',
  2: 'payable',
  9: 'notApplicable',
};

export function isKnownStatus(status) {
  return PAYABLE_STATUSES.includes(status) || NOT_PAYABLE_STATUSES.includes(status);
}

export function buildCodeEntry({ code, description, status, assistantIndicator }) {
  return {
    code,
    description,
    status,
    payable: PAYABLE_STATUSES.includes(status),
    assistantPolicy: ASSISTANT_POLICIES[assistantIndicator],
  };
}
