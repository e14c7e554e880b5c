export const moreTexts = {
  takePart: 'Take part',
  app: 'This app',
  streets: 'My streets',
  streetsHelp: 'See alerts for your streets first',
};
