export const photoTexts = {
  label: (most: number): string => `Photos (optional, up to ${most})`,
  numbered: (index: number): string => `Photo ${index + 1}`,
  close: 'Close',
  notLoaded: 'Couldn’t load this photo',
  notLoadedHelp: 'Check your connection, and open it again.',
  camera: 'Take a photo',
  library: 'Choose photos',
  name: 'Photos',
  refused: 'Camera access was refused. Try again to allow it, or choose a photo.',
  refusedForGood: 'Camera access is off for this app. Allow it in your phone’s settings, or choose a photo.',
  unreadable: 'That picture could not be read. Try another.',
  someUnreadable: (lost: number, picked: number): string =>
    `${lost} of the ${picked} pictures could not be read. The rest ${picked - lost === 1 ? 'was' : 'were'} added.`,
  tooMany: (room: number): string => `There is room for only ${room} more. Choose again.`,
};
