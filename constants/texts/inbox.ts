import { grouped } from './numbers';

export const inboxTexts = {
  title: 'Report inbox',
  openCount: (count: number): string => `${grouped(count)} open ${count === 1 ? 'report' : 'reports'}`,
  search: 'Search by number, street or words',
  all: 'All',
  none: 'No reports for your department',
  noneFound: 'No reports match',
  noneFoundHelp: 'Try fewer words, or another status.',
  status: 'Status',
  category: 'Wrong category? Correct it to hand the report on',
  keep: (name: string): string => `Keep: ${name}`,
  onlyWhileOpen: 'A report that you close cannot be handed on.',
  reply: 'Public reply',
  save: 'Post update',
  nothing: 'Choose a new status or category, or write something.',
  saved: 'Saved.',
  handedOn: 'The report is handed on, and the resident is told.',
};
