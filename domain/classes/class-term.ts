/** A name for some goods or service. */
export interface ClassTerm {
  niceClass: number;
  text: string;
  /** How an application should put it. */
  wording: string;
}
