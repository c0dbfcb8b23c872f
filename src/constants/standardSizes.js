import { CM_PER_INCH } from './units.js';

export const REGION_LABELS = { us: 'US', uk: 'UK', eu: 'EU', au: 'Australia' };

const defineSize = (region, name, quilt, mattress) => {
  const inchesPerUnit = region === 'us' || region === 'uk' ? 1 : 1 / CM_PER_INCH;
  const convertSize = ([width, length]) => ({
    widthIn: width * inchesPerUnit,
    lengthIn: length * inchesPerUnit,
  });
  return {
    key: `${region}_${name.toLowerCase().replace(/ /g, '_')}`,
    region,
    name,
    ...convertSize(quilt),
    mattress: mattress ? convertSize(mattress) : null,
  };
};

/** Finished quilt sizes and the mattresses they suit. US and UK rows are inches, the others centimeters. */
export const STANDARD_SIZES = [
  defineSize('us', 'Baby', [36, 48]),
  defineSize('us', 'Crib', [36, 54], [28, 52]),
  defineSize('us', 'Lap', [50, 65]),
  defineSize('us', 'Throw', [60, 72]),
  defineSize('us', 'Twin', [70, 90], [39, 75]),
  defineSize('us', 'Twin XL', [70, 95], [39, 80]),
  defineSize('us', 'Full', [84, 90], [54, 75]),
  defineSize('us', 'Queen', [90, 95], [60, 80]),
  defineSize('us', 'King', [106, 95], [76, 80]),
  defineSize('us', 'California king', [102, 99], [72, 84]),
  defineSize('uk', 'Cot', [34, 48], [24, 47]),
  defineSize('uk', 'Single', [66, 90], [36, 75]),
  defineSize('uk', 'Small double', [78, 90], [48, 75]),
  defineSize('uk', 'Double', [84, 90], [54, 75]),
  defineSize('uk', 'King', [90, 93], [60, 78]),
  defineSize('uk', 'Super king', [102, 93], [72, 78]),
  defineSize('eu', 'Cot', [90, 120], [60, 120]),
  defineSize('eu', 'Single', [165, 240], [90, 200]),
  defineSize('eu', 'Double', [215, 240], [140, 200]),
  defineSize('eu', 'Queen', [235, 240], [160, 200]),
  defineSize('eu', 'King', [255, 240], [180, 200]),
  defineSize('au', 'Cot', [100, 130], [69, 130]),
  defineSize('au', 'Single', [170, 225], [92, 188]),
  defineSize('au', 'King single', [185, 240], [107, 203]),
  defineSize('au', 'Double', [215, 225], [138, 188]),
  defineSize('au', 'Queen', [230, 240], [153, 203]),
  defineSize('au', 'King', [260, 240], [183, 203]),
];
