/** A stand-in for a Nodemailer transport that prints each message. */
export const consoleMailTransport = {
  async sendMail({ to, replyTo, subject, text }) {
    // A terminal would interpret control characters in the user's text.
    const printableText = text.replace(/[^\P{Cc}\n\t]/gu, '');
    console.log(`\nTo: ${to}\nReply-To: ${replyTo}\nSubject: ${subject}\n\n${printableText}`);
  },
  close() {},
};
