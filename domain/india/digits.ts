// Each Indian script keeps its ten digits at offset 0x66 of its 128-character Unicode block.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Rewrites digits typed on an Indian-language keyboard as 0 to 9. */
export function toLatinDigits(typed: string): string {
  return typed.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) & 0x7f) - 0x66));
}
