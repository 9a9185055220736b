/** The zeros of the Arabic, Persian, Indic and Thai digits, which Unicode does not fold. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50];

function plainDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? digit : String(code - zero);
}

/** Lower case with plain digits and punctuation, no accents or emphasis, and single spaces. */
export function foldText(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}*]/gu, '')
    .replace(/[\u0660-\u0e59]/g, plainDigit)
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[\s_]+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
}
