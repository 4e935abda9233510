import { TEST_PORTS } from './backend.mjs';

/** Returns the messages that the SMTP inbox has received for `email`, newest first. */
export async function listMessages(email) {
  const response = await fetch(
    `http://127.0.0.1:${TEST_PORTS.inbox}/messages?to=${encodeURIComponent(email)}`,
  );
  return response.json();
}

export async function readSignInCode(email) {
  const [message] = await listMessages(email);
  return message.subject.match(/\d{6}/)[0];
}
