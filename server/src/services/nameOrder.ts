/** Sorts "Bay 2" before "Bay 10", whatever the database's collation. */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
