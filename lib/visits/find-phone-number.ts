const INTERNATIONAL_NUMBER = /\+\d[\d\s().\-‐-–]{6,18}\d/;
const NORTH_AMERICAN_NUMBER = /\b(1[\s.(\-‐-–]*)?(\d{3}[\s.)/\-‐-–]*)?\d{3}[\s.\-‐-–]*\d{4}(?!\d)/;

/** The digits of the first phone number in free text such as `Ama Osei (daughter), 555-0142`. */
export function findPhoneNumber(text: string): string | null {
  const match = INTERNATIONAL_NUMBER.exec(text) ?? NORTH_AMERICAN_NUMBER.exec(text);
  return match ? match[0].replace(/[^\d+]/g, '') : null;
}
