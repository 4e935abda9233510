import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

export const STATE_BADGES = {
  payable: { label: 'Payable', icon: BadgeCheck, tone: 'success' },
  notPayable: { label: 'Not payable', icon: Ban, tone: 'danger' },
  notFound: { label: 'Code not found', icon: SearchX, tone: 'info' },
  unknown: { label: 'Not checked', icon: CircleDashed, tone: 'neutral' },
  error: { label: 'Check failed — retry', icon: RefreshCw, tone: 'danger' },
  checking: { label: 'Checking…', icon: Hourglass, tone: 'neutral' },
};

const REASONS = [
  ['A', 'Medicare’s fee schedule pays this code when the service is covered.'],
  ['C', 'Medicare pays this code at a price that the local contractor sets.'],
  ['R', 'Medicare pays this code only under special coverage rules.'],
  ['T', 'Medicare pays this code only if no other payable service is billed that day.'],
  ['J', 'This is an anesthesia code, which Medicare prices separately.'],
  ['B', 'Medicare includes this in the payment for another service.'],
  ['P', 'Medicare includes this in another service, or excludes it from the fee schedule.'],
  ['EX', 'This code is outside the physician fee schedule. Another Medicare schedule may pay it.'],
  ['IG', 'Medicare uses a different code for this service.'],
  ['N', 'Medicare doesn’t cover this service.'],
  ['M', 'This code is for reporting only.'],
  ['DFH', 'This code has been discontinued.'],
];

export function describeResult({ state, status }) {
  if (state === 'notFound') {
    return 'This code isn’t in the table, so we can’t tell either way. It may be mistyped, new or retired.';
  }
  return REASONS.find(([statuses]) => statuses.includes(status))?.[1];
}

export const ASSISTANT_POLICY_ROWS = {
  payable: {
    title: 'An assistant is paid',
    subtitle: 'Medicare pays an assistant at surgery for this code.',
    icon: UserCheck,
    tone: 'success',
  },
  needsDocumentation: {
    title: 'Only with documentation',
    subtitle: 'An assistant is paid only when the claim shows medical necessity.',
    icon: FileText,
    tone: 'warning',
  },
  notPayable: {
    title: 'Assistant not paid',
    subtitle: 'Medicare doesn’t pay an assistant at surgery for this code.',
    icon: UserX,
    tone: 'warning',
  },
  notApplicable: {
    title: 'Doesn’t apply',
    subtitle: 'Medicare has no assistant-at-surgery rule for this code.',
    icon: CircleMinus,
    tone: 'neutral',
  },
};
