import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { MailMessage } from '../../adapters/mailer';
import type { ServerContext } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { dealers } from '../../models/dealers';
import { pendingMail } from '../../models/pendingMail';
import { accounts, users } from '../../models/users';
import { renderMail } from './mailLayout';
import type { PendingMailRow } from './mailQueue';
import { CODE_LIFETIME_MINUTES, generateSignInCode } from './signInCodes';

const inviters = alias(users, 'inviters');

async function composeCodeMail(
  context: ServerContext,
  transaction: Database,
  { accountId }: PendingMailRow,
): Promise<MailMessage | null> {
  const code = await generateSignInCode(context, transaction, accountId);
  if (code === null) return null;

  const { email } = getOnlyRow(
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  return renderMail(email, {
    subject: `${code} is your Prepline code`,
    heading: 'Your sign-in code',
    introduction: 'Enter this code in the Prepline app:',
    highlight: code,
    instructions: `It works once, for ${CODE_LIFETIME_MINUTES} minutes after you asked for it.`,
    footer: "If you didn't ask for a code, you can ignore this e-mail. Never share the code.",
  });
}

async function composeInvitation(
  transaction: Database,
  mail: PendingMailRow,
): Promise<MailMessage | null> {
  const [invitation] = await transaction
    .select({
      email: accounts.email,
      displayName: users.displayName,
      role: users.role,
      dealerName: dealers.name,
      inviterName: inviters.displayName,
    })
    .from(pendingMail)
    .innerJoin(accounts, eq(accounts.id, pendingMail.accountId))
    .innerJoin(users, and(eq(users.authId, accounts.id), isNull(users.removedAt)))
    .innerJoin(dealers, eq(dealers.id, users.dealerId))
    .innerJoin(
      inviters,
      and(eq(inviters.id, pendingMail.invitedById), eq(inviters.dealerId, dealers.id)),
    )
    .where(eq(pendingMail.id, mail.id));
  if (!invitation) return null;

  const { email, displayName, role, dealerName, inviterName } = invitation;
  return renderMail(email, {
    subject: `${inviterName} invited you to ${dealerName} on Prepline`,
    heading: `Welcome, ${displayName}`,
    introduction: `${inviterName} has added you as a ${role} at ${dealerName}. Prepline shows which cars to prepare and when. Open the app on your phone and sign in with this address:`,
    highlight: email,
    instructions: "We'll e-mail you a code, so you don't need a password.",
    footer: `No app on your phone yet? Ask ${inviterName} where to get it.`,
  });
}

/** Resolves to null for obsolete mail: the code has expired, or the member was removed. */
export function composeMail(
  context: ServerContext,
  transaction: Database,
  mail: PendingMailRow,
): Promise<MailMessage | null> {
  return mail.kind === 'sign_in_code'
    ? composeCodeMail(context, transaction, mail)
    : composeInvitation(transaction, mail);
}
