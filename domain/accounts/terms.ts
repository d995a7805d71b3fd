/** The date of the terms and privacy notice in force. Recorded with each acceptance. */
export const TERMS_VERSION = '2027-01-07';
