import type { Mail } from '../../platform/mail/mail.service';

export const CODE_LIFE_MINUTES = 10;

/** The subject leaves the code out, since a locked phone shows it. */
export function codeMail(to: string, code: string, longCode: string | null): Mail {
  const paragraphs = [
    `Your sign-in code is ${code}`,
    `It works once, within ${CODE_LIFE_MINUTES} minutes. Don't share it with anyone.\n` +
      `If you didn't ask for it, you can ignore this mail.`,
    longCode && `If that code is refused, enter this long code instead. It works for an hour.\n${longCode}`,
  ];
  return { to, subject: 'Your Steadwell sign-in code', text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}

/** The device's name is left out, since whoever signed in chose it. */
export function newDeviceMail(to: string, at: Date): Mail {
  return {
    to,
    subject: 'A new device signed in to Steadwell',
    text:
      `Your account was opened on a new device (${at.toUTCString()}).\n\n` +
      `If that was you, there is nothing to do. If not, change your mailbox's password. ` +
      `Then open Steadwell and sign that device out, under Profile and then Devices.\n`,
  };
}
