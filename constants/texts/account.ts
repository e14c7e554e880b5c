import { counted } from './numbers';

const signInAgain = (unsent: number): string =>
  unsent === 0 ? 'Sign in again to continue' : `Sign in again to send your ${unsent === 1 ? 'report' : 'reports'}`;

export const accountTexts = {
  title: 'Account',
  signIn: 'Sign in',
  heading: 'Sign in with your e-mail',
  why: 'You need an account only for surveys and reports. There is no password: we send you a one-time code.',
  email: 'E-mail address',
  badEmail: 'Enter one e-mail address, such as name@example.org.',
  sendCode: 'Send code',
  codeSent: (email: string): string => `We sent a code to ${email}.`,
  code: 'Code',
  badCode: 'Enter the code from the e-mail. It has 6 to 10 digits.',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
  signedInAs: 'Signed in as',
  signedIn: 'You are signed in.',
  signInNeeded: 'Sign in to see this',
  staffOnly: 'Your account has no access to this',
  signOut: 'Sign out',
  signedOut: 'You are signed out.',
  signInAgain,
  keptForYou: 'What you wrote is kept on this phone, and shows only to you.',
  expired: (unsent: number): string => `Your session has ended. ${signInAgain(unsent)}.`,
  unsent: (reports: number, drafts: number): { title: string; message: string; action: string } => ({
    title: reports > 0 ? `${counted(reports, 'report')} not sent yet` : counted(drafts, 'unfinished form'),
    message: [
      reports > 0 && 'Unsent reports stay on this phone, and go out when you sign in here again.',
      drafts > 0 && `Signing out deletes what you entered in ${counted(drafts, 'unfinished form')}.`,
    ]
      .filter(Boolean)
      .join(' '),
    action: 'Sign out anyway',
  }),
  delete: 'Delete account',
  deletion: {
    title: 'Delete your account?',
    message:
      'Your reports and their photos are deleted with it. Your survey answers still count, without any link to you. Until a survey that you answered closes, the town keeps a scrambled form of your e-mail address, apart from your answers, so that nobody can answer twice. This cannot be undone.',
    action: 'Delete for good',
  },
  deleted: 'Your account has been deleted.',
  deletedElsewhere: 'This account has been deleted, so you are signed out.',
  deletedWithTextKept:
    'Nothing was sent, because your account no longer exists. Submit again to sign in with a new one.',
};
