/** Packaged batting, smallest first. Where brands differ, the size is the smaller one. */
export const BATTING_PACKS = [
  { name: 'Craft', widthIn: 34, lengthIn: 45 },
  { name: 'Crib', widthIn: 45, lengthIn: 60 },
  { name: 'Throw', widthIn: 60, lengthIn: 60 },
  { name: 'Twin', widthIn: 72, lengthIn: 90 },
  { name: 'Full', widthIn: 81, lengthIn: 96 },
  { name: 'Queen', widthIn: 90, lengthIn: 108 },
  { name: 'King', widthIn: 120, lengthIn: 120 },
];
