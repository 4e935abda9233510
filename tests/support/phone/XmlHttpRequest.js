import { Agent } from 'node:http';

import NodeXmlHttpRequest from 'xhr2';

// The emulator closes a connection after each long poll, so a reused one would fail.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** The XMLHttpRequest that the Firestore SDK uses in the phone tests. */
export class XmlHttpRequest extends NodeXmlHttpRequest {
  /** xhr2 cannot read a response as it streams, so this requests WebChannel's long polling (CI=1). */
  open(method, url, ...args) {
    this.requestUrl = url.replace('&CI=0', '&CI=1');
    super.open(method, this.requestUrl, ...args);
  }

  /** The SDK sends an empty string as the body of a GET, which xhr2 warns about. */
  send(body) {
    global.nodeHelpers.trackListenRequest(this.requestUrl, body);
    super.send(body || null);
  }
}
