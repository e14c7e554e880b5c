import { counted } from './numbers';

export const streetTexts = {
  title: 'My streets',
  purpose:
    'Add where you live, work or have family. Alerts that name one of these places move up, marked “Your street”. You still see all the others.',
  privacy: 'They stay on this phone and are sent nowhere.',
  field: 'Street or district',
  fieldHelp: 'Such as Mill Street, Old Town',
  add: 'Add',
  added: (names: string[]): string => `Added ${names.join(', ')}.`,
  remove: (name: string): string => `Remove ${name}`,
  list: (count: number, most: number): string => `Your streets · ${count} of ${most}`,
  none: 'No streets yet',
  namedIn: (count: number): string => `Named in ${counted(count, 'current alert')}`,
  noName: 'Give the name of a street or district, such as Mill Street.',
  alreadyListed: 'That is on your list already.',
  tooLong: (longest: number): string => `A name can have at most ${longest} characters.`,
  tooMany: (most: number, total: number): string =>
    `You can keep ${most} streets, and this would make ${total}. Remove some first.`,
};
