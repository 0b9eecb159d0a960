import * as v from 'valibot';
import { renderEmail, type EmailContent } from '../email/render-email';
import { defineJob } from '../jobs/job';
import { CODE_LIFETIME_MINUTES, issueCode } from './sign-in-codes';

/** The subject omits the code, which a child could otherwise read on a parent's lock screen. */
function createCodeEmail(code: string): EmailContent {
  return {
    subject: 'Your Daily Routine sign-in code',
    heading: 'Your sign-in code',
    paragraphs: [
      `Type this code into Daily Routine. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    footnote: 'Keep this code to yourself. If you did not ask for it, you can ignore this email.',
  };
}

/** Looks the address up here, so that the response time of the request reveals nothing about it. */
export const sendSignInCodeJob = defineJob({
  name: 'send_sign_in_code',
  workerPool: 'email',
  payloadSchema: v.object({ email: v.string() }),
  async run(context, { email }) {
    const user = await context.database
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('active', '=', true)
      .executeTakeFirst();
    if (user !== undefined) {
      const { code } = await issueCode(context, { userId: user.id, recipientId: user.id });
      await context.emailSender.sendEmail(renderEmail(email, createCodeEmail(code)));
    }
  },
});
