import type { Mailer } from '@/server/mail';

export const printingMailbox: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}\n`),
};
