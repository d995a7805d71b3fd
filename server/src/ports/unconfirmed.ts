/** The provider took the whole message and then gave no answer, so it may well have been delivered. */
export class Unconfirmed extends Error {
  override name = 'Unconfirmed';
}
