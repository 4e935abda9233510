import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { buildPhoneUrl, parsePhone } from '../../../domain/phone';
import { copyText } from '../../../services/device/clipboard';
import { openExternalUrl } from '../../../services/device/externalLinks';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useToast } from '../../../shared/toasts/ToastProvider';

function buildMailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ContactCard({ surgeon: { phone, email } }) {
  const showToast = useToast();
  if (!phone && !email) return null;

  async function openContact(url, contact) {
    if (await openExternalUrl(url)) return;
    showToast({
      message: `No app on this device can open ${contact}.`,
      action: { label: 'Copy', onPress: () => copyText(contact) },
    });
  }

  return (
    <RowGroup>
      {Boolean(phone) && (
        <ListRow
          icon={Phone}
          title={phone}
          aria-label={`Call ${phone}`}
          onPress={parsePhone(phone) ? () => openContact(buildPhoneUrl(phone), phone) : undefined}
        />
      )}
      {Boolean(email) && (
        <ListRow
          icon={Mail}
          title={email}
          aria-label={`E-mail ${email}`}
          onPress={() => openContact(buildMailUrl(email), email)}
        />
      )}
    </RowGroup>
  );
}
