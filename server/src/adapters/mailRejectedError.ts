/** A `Mailer` rejects with this when the recipient is refused permanently, so a retry is useless. */
export class MailRejectedError extends Error {}
