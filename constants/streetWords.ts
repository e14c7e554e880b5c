/** The words that end a street's name, each with its short forms. */
export const streetKinds: Record<string, string[]> = {
  // "St" and "Dr" also stand for Saint and Doctor, so those count as the same words.
  street: ['st', 'str', 'streets', 'saint'],
  drive: ['dr', 'drv', 'doctor'],
  road: ['rd', 'roads'],
  avenue: ['ave', 'av', 'avenues'],
  lane: ['ln', 'la', 'lanes'],
  close: ['cl'],
  court: ['ct', 'crt'],
  crescent: ['cres', 'cr'],
  gardens: ['gdns', 'gdn', 'garden'],
  green: ['grn'],
  grove: ['gr', 'gro', 'grv'],
  park: ['pk'],
  parade: ['pde'],
  place: ['pl'],
  square: ['sq'],
  terrace: ['ter', 'terr', 'tce'],
  way: ['wy'],
  yard: ['yd'],
  boulevard: ['blvd', 'bvd'],
  highway: ['hwy'],
  parkway: ['pkwy'],
  circle: ['cir'],
  passage: ['psge'],
  row: [],
};

export const otherShortForms: Record<string, string[]> = {
  north: ['n', 'nth'],
  south: ['s', 'sth'],
  east: ['e'],
  west: ['w'],
  upper: ['upr'],
  lower: ['lwr'],
  great: ['gt'],
  mount: ['mt'],
  station: ['stn'],
  market: ['mkt'],
  quarter: ['qtr'],
  estate: ['est'],
  heights: ['hts'],
  cottages: ['cotts'],
  centre: ['center', 'ctr'],
  first: ['1st'],
  second: ['2nd'],
  third: ['3rd'],
  fourth: ['4th'],
  fifth: ['5th'],
  sixth: ['6th'],
  seventh: ['7th'],
  eighth: ['8th'],
  ninth: ['9th'],
  tenth: ['10th'],
};

/** A number after one of these is the place's name, as in "District 5". */
export const numberedKinds = ['district', 'ward', 'zone', 'sector', 'route', 'highway'];

/** These go with a house number: "Flat 2", "1 to 47", "odd numbers only". */
export const numberingWords = [
  ...['no', 'nos', 'nr', 'number', 'numbers', 'flat', 'apt', 'apartment', 'unit', 'floor'],
  ...['to', 'and', 'odd', 'even', 'only'],
];

/** Letters whose accent is part of the letter, so that Unicode does not take it off. */
export const plainLetters: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i' };
