export const photoTexts = {
  label: (most: number): string => `Photos (optional, up to ${most})`,
  numbered: (index: number): string => `Photo ${index + 1}`,
  camera: 'Take a photo',
  library: 'Choose photos',
  cameraRefused: 'Camera access was refused. You can allow it in your phone’s settings, or choose a photo.',
  unreadable: 'That picture could not be read. Try another.',
  tooMany: (room: number): string => `There is room for only ${room} more. Choose again.`,
};
