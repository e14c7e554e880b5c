import fc from 'fast-check';

// The app's log of the failures that tests bring about.
jest.spyOn(console, 'info').mockImplementation(() => {});

fc.configureGlobal({ seed: 20270106, numRuns: 200 });
