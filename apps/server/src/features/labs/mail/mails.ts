// Mail is not private. These say that there is something to see, and never what.

export interface Notice {
  readonly subject: string;
  readonly text: string;
}

export const READY_MAIL: Notice = {
  subject: 'Your result is ready in Steadwell',
  text: 'A specialist has reviewed what you sent.\n\nOpen Steadwell to read it.',
};

export const AMENDED_MAIL: Notice = {
  subject: 'A result was updated in Steadwell',
  text: 'A specialist has updated one of your reports.\n\nOpen Steadwell to read the new version.',
};

export const UNOPENED_MAIL: Notice = {
  subject: 'Please open your result in Steadwell now',
  text: 'A specialist has reviewed your report, and you have not opened it yet.\n\nPlease open Steadwell and read it now. These reminders stop once you have.',
};

export const SENT_BACK_MAIL: Notice = {
  subject: 'Your upload needs another try',
  text: 'A specialist could not use the file that you uploaded.\n\nOpen Steadwell to see why.',
};

export const MESSAGE_MAIL: Notice = {
  subject: 'You have a message in Steadwell',
  text: 'A specialist has written to you about one of your reports.\n\nOpen Steadwell to read it. A reply to this mail reaches nobody.',
};

export const URGENT_REVIEW_MAIL: Notice = {
  subject: 'Urgent: a report is waiting for review',
  text: 'A report needs a specialist now.\n\nOpen the review queue in Steadwell. Urgent reports are at the top. This mail is repeated until they are approved or sent back.',
};

export const DAILY_MAIL: Notice = {
  subject: 'Work is waiting in the review queue',
  text: 'Reports or questions are waiting for a specialist.\n\nOpen the review queue in Steadwell. This mail comes once a day while they wait.',
};

export const OPERATOR_MAIL: Notice = {
  subject: 'Urgent: a report has waited an hour for review',
  text: 'An urgent report has waited an hour in Steadwell, and no specialist has approved it or sent it back.\n\nPlease reach one of your reviewers now. `steadwell status` shows the wait.',
};
