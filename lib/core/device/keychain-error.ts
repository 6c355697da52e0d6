/** The system's secure storage would not answer, as before a phone's first unlock. */
export class KeychainError extends Error {}
