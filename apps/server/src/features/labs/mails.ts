// Mail is not private. These say that there is something to see, and never what.

export const READY_MAIL = {
  subject: 'Your result is ready in Steadwell',
  text: 'A specialist has reviewed the report that you uploaded.\n\nOpen Steadwell to read it.',
};

export const AMENDED_MAIL = {
  subject: 'A result was updated in Steadwell',
  text: 'A specialist has updated one of your reports.\n\nOpen Steadwell to read the new version.',
};

export const SENT_BACK_MAIL = {
  subject: 'Your upload needs another try',
  text: 'A specialist could not read the file that you uploaded.\n\nOpen Steadwell to see why.',
};

export const URGENT_REVIEW_MAIL = {
  subject: 'Urgent: a report is waiting for review',
  text: 'A report needs a specialist now.\n\nOpen the review queue in Steadwell. Urgent reports are at the top.',
};
