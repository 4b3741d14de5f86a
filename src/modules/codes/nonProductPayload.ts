const SECRET_PATTERNS = [
  // Wi-Fi credentials, one-time-password seeds and passkey sign-in.
  /^(WIFI:\s?[A-Z\d]{1,3}:|DPP:[A-Z]:|otpauth(-migration)?:|FIDO:\/)/i,
  // eSIM activation, Matter and HomeKit pairing, wallet and proxy sessions.
  /^(LPA:1\$|MT:[A-Z\d.-]{19}|X-HM:\/\/|wc:[\da-f-]+@|(ss|vmess|vless|trojan):\/\/)/i,
  /-----BEGIN [A-Z ]{0,20}PRIVATE KEY/,
  // A URL with user:password@.
  /:\/\/[^\s/?#:@]*:[^\s/?#@]+@/,
  /(pass(word|wort|wd|phrase|code)|pwd|psk|(private|api|secret)[_-]?key|(access|auth|refresh)[_-]?token)"? ?[=:]/i,
  // "Secret:" alone also ends brand names.
  /(^|[^a-z ])secret(=|" ?:)/i,
];

const UNPRICED_PATTERNS = [
  // Contacts, events and messages.
  /^(BEGIN:V(CARD|CALENDAR|EVENT)|(MECARD|BIZCARD|MEBKM|MATMSG):)/i,
  /^(geo|tel|sms|smsto|mms|mmsto|mailto|smtp|facetime|sip|whatsapp):/i,
  // A payment request holds the total of a bill, not the price of an item.
  /^(upi|payto|bitcoin|bitcoincash|litecoin|ethereum|lightning|monero|solana|wxp|alipays?|swish|venmo):\S/i,
  // EMV (Pix, QRIS, PromptPay), SEPA, Swiss, Czech and Russian payment codes.
  /^(000201\d{4}|(BCD|SPC)\r?\n\d{3}|SPD\*\d|ST0001\d\|)/,
];

/** True when storing `payload` would store a credential. */
export function containsSecret(payload: string): boolean {
  return SECRET_PATTERNS.some(pattern => pattern.test(payload));
}

/** True for formats whose amounts and names never describe a product. */
export function isUnpricedPayload(payload: string): boolean {
  return UNPRICED_PATTERNS.some(pattern => pattern.test(payload));
}
