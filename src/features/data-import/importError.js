/** A problem with the chosen file. Its `message` is shown to the user. */
export class ImportError extends Error {}
