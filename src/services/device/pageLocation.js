/** Phones have no address bar; see pageLocation.web.js. */
export function resetPageLocation() {}
