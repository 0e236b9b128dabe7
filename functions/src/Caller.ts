export interface Caller {
  /** From the verified ID token; null for a signed-out client. */
  uid: string | null;
  /** The X-Forwarded-For header of the request. */
  forwardedFor?: string;
}
