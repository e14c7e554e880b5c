export const mergeTexts = {
  taken: (fields: string[]): string =>
    `Changed elsewhere after you opened this, and now shown above: ${fields.join(', ')}.`,
  bothChanged: (field: string): string => `${field}: two versions`,
  help: 'To keep both, copy from the other version into the form above, then keep yours.',
  sides: { theirs: 'Saved elsewhere', mine: 'Yours' },
  keep: { theirs: 'Use the other version', mine: 'Keep yours' },
  keepOf: (action: string, field: string): string => `${action}: ${field}`,
  empty: '(nothing)',
};
