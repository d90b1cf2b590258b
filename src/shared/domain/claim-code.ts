export const CLAIM_CODE_LENGTH = 10;

const PAYLOAD_PREFIX = "prize:";
const CLAIM_CODE_PATTERN = new RegExp(`^[0-9A-Z]{${CLAIM_CODE_LENGTH}}$`);

export function toClaimPayload(claimCode: string): string {
  return PAYLOAD_PREFIX + claimCode;
}

/** Returns the claim code in a scanned `payload`, or null if it is any other QR code. */
export function parseClaimPayload(payload: string): string | null {
  const claimCode = payload.slice(PAYLOAD_PREFIX.length);
  return payload.startsWith(PAYLOAD_PREFIX) && CLAIM_CODE_PATTERN.test(claimCode)
    ? claimCode
    : null;
}

/** `K7M4Q-X92AB` */
export function formatClaimCode(claimCode: string): string {
  const middleIndex = CLAIM_CODE_LENGTH / 2;
  return `${claimCode.slice(0, middleIndex)}-${claimCode.slice(middleIndex)}`;
}
