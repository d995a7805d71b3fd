/** The account that the app is showing. A request meant for another than the caller's present one is refused. */
export const ACCOUNT_HEADER = 'mohar-account';
export const ACCOUNT_CHANGED = 'account_changed';
