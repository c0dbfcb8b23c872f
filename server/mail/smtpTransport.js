import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpTransport({ host, port, security, user, password }) {
  return nodemailer.createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user && { user, pass: password },
    pool: true,
    // The job queue does the retrying.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
