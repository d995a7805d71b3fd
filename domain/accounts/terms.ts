/** The date of the terms and privacy notice in force. Raising it asks every client to accept again. */
export const TERMS_VERSION = '2027-01-07';
