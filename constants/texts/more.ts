export const moreTexts = {
  takePart: 'Take part',
  app: 'This app',
  accessibility: 'Accessibility',
  declaration: 'Accessibility declaration',
  declarationUpdated: (date: string): string => `Updated ${date}`,
  noDeclaration: 'The town has not published its accessibility declaration yet',
};
