const SCALLOPS = 16;

function rimPoint(index: number): string {
  const angle = ((index + 0.5) / SCALLOPS) * 2 * Math.PI;
  return `${(50 + 45 * Math.cos(angle)).toFixed(2)} ${(50 + 45 * Math.sin(angle)).toFixed(2)}`;
}

/** The logo on a 100-point square: a wax seal whose M hangs from a Devanagari headline. */
export const SEAL = {
  rim: `M${rimPoint(0)}${Array.from({ length: SCALLOPS }, (_, index) => `A10.5 10.5 0 0 1 ${rimPoint(index + 1)}`).join('')}Z`,
  letter: 'M37 65V44l13 14 13-14v21',
  headline: 'M37 34h26',
  wax: '#F97316',
  face: '#151D4F',
  ink: '#FFFFFF',
};
