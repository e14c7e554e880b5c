import { limits } from '../limits';
import { commonTexts } from './common';
import { grouped } from './numbers';
import { surveyTexts } from './surveys';

export const formTexts = {
  empty: 'Fill this in.',
  tooShort: (shortest: number): string => `Use at least ${shortest} characters.`,
  tooLong: (longest: number, actual: number): string =>
    `Use at most ${grouped(longest)} characters. This has ${grouped(actual)}.`,
  invisible: 'This holds only invisible characters. Type the text again.',
  unstorable: 'This holds a broken or invisible character that cannot be stored. Type the pasted part again.',
  checkFields: 'Check the marked fields above.',
  save: 'Save',
  remove: (what: string): string => `Remove ${what.toLowerCase()}`,
  set: (what: string): string => `Set ${what.toLowerCase()}`,
  leave: { title: 'Leave without saving?', message: 'What you have entered here will be lost.', action: 'Leave' },
  draftTooLarge: 'This is too long to keep on your phone. Your latest changes will be lost if the app closes.',
  diskFull: 'Your phone has no space to keep this. Your latest changes will be lost if the app closes.',
  failures: {
    unreachable: 'Couldn’t reach the town’s server. Nothing you entered is lost: check your connection and try again.',
    noSession: 'Couldn’t confirm that you are signed in. Check your connection and try again.',
    server: 'The town’s server has a problem. Nothing you entered is lost: try again in a moment.',
    app: 'This app ran into a problem. Nothing you entered is lost: try again.',
    refused: 'The town’s server did not accept this. Check what you entered.',
  },
  /** The same for an action such as a deletion, in which nothing was entered. */
  actionFailures: {
    unreachable:
      'Couldn’t reach the town’s server, so this may not have been done. Check your connection and try again.',
    server: 'The town’s server has a problem, so this was not done. Try again in a moment.',
    app: 'This app ran into a problem, so this was not done. Try again.',
    refused: 'The town’s server did not allow this.',
  },
  /** By the reason that the database, or the phone, gives. */
  refusals: {
    not_allowed: 'Your account is not allowed to do this.',
    gone: 'This is no longer available.',
    conflict:
      'This was changed after you opened it, so nothing was saved or deleted. This page now shows that change, and keeps yours: check it, then try again.',
    choice_needed: 'Choose which version to keep, then try again.',
    already_saved: 'Your earlier try did arrive. What you changed since is still here: check it, then save again.',
    empty_body: 'Write the text before publishing.',
    picture_gone: 'The picture was deleted after you opened this. Remove it here, then choose it again if you want it.',
    illegal_move: 'That change of status is no longer possible.',
    survey_closed: surveyTexts.closed,
    survey_locked: 'Only a draft survey can be edited.',
    deadline_passed: 'Set a deadline in the future before publishing.',
    no_questions: 'Add at least one question before publishing.',
    too_few_options: 'Give every choice question at least two different options before publishing.',
    daily_limit: `An account can file at most ${limits.reportsPerDay} reports a day. Try again tomorrow.`,
    report_locked: 'This report is locked, because the town has already taken it up. Your changes were not saved.',
    reply_needed: 'A rejection needs a reply.',
    photo_refused: 'A photo is too large, or not a JPEG.',
    photo_missing: 'A photo could no longer be read from this phone.',
    not_stored: 'This could not be stored on your phone. Free some space and try again.',
    outbox_full: 'Too many reports are waiting on this phone. Send or discard some first.',
    wrong_code: 'That code is wrong or has expired. Check it, or send a new code.',
    bad_address: 'The town’s server cannot send to that address. Check it.',
    mail_limit: 'The town’s server has sent all the e-mails that it may this hour. Try again in an hour.',
    session_not_stored: 'Your phone has no space to keep you signed in. Free some space, then send a new code.',
    session_ended: 'Your session has ended, so this was not done. Sign in, then try again.',
    responded_before: `${surveyTexts.alreadyResponded} The answers from your deleted account still count.`,
    outdated: commonTexts.problemHelp.outdated,
    too_soon: 'Too many tries. Wait a minute and try again.',
  },
};
