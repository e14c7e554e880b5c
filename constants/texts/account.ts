import { counted } from './numbers';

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
  unsent: (count: number): { title: string; message: string; action: string } => ({
    title: `${counted(count, 'report')} not sent yet`,
    message: 'Unsent reports stay on this phone, and go out when you sign in here again.',
    action: 'Sign out anyway',
  }),
  delete: 'Delete account',
  deletion: {
    title: 'Delete your account?',
    message:
      'Your reports and their photos are deleted with it. Your survey answers still count, without any link to you. This cannot be undone.',
    action: 'Delete for good',
  },
  deleted: 'Your account has been deleted.',
};
