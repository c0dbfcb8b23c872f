export const QUILT_USES = { wall: 'Wall', bed: 'Bed', baby: 'Baby' };
export const WARMTH_LEVELS = { light: 'Light', medium: 'Medium', warm: 'Warm' };

/** `spacingIn` is the widest gap between lines of quilting. */
export const QUILTING_DENSITIES = {
  dense: { label: 'Dense', spacingIn: 2 },
  moderate: { label: 'Moderate', spacingIn: 4 },
  sparse: { label: 'Sparse', spacingIn: 8 },
};

/**
 * Kinds of batting. `maxSpacingIn` is the cautious end of the makers' figures for the kind.
 * `isStiffWhenDense`: close quilting costs it its drape. `isMachineDryable`: it takes frequent washing and drying.
 */
export const BATTING_TYPES = {
  cotton: {
    fiber: 'cotton',
    loft: 'Low',
    maxSpacingIn: 4,
    shrinkage: '3–5%',
    isMachineDryable: true,
    isStiffWhenDense: false,
    character: 'It breathes, drapes softly and crinkles after washing.',
  },
  scrimCotton: {
    fiber: 'cotton with scrim',
    loft: 'Low',
    maxSpacingIn: 8,
    shrinkage: 'about 3%',
    isMachineDryable: true,
    isStiffWhenDense: true,
    character: 'A fine mesh, the scrim, keeps the cotton flat and in place.',
  },
  cottonPolyester: {
    fiber: '80/20 cotton blend',
    loft: 'Low',
    maxSpacingIn: 4,
    shrinkage: '3–5%',
    isMachineDryable: true,
    isStiffWhenDense: false,
    character: 'It feels like cotton, with a little polyester for lightness and puff.',
  },
  thinPolyester: {
    fiber: 'needled polyester',
    loft: 'Low',
    maxSpacingIn: 8,
    shrinkage: 'little or none',
    isMachineDryable: true,
    isStiffWhenDense: false,
    character: 'It is light and stable, stays smooth and dries quickly.',
  },
  cottonWool: {
    fiber: 'cotton and wool',
    loft: 'Medium',
    maxSpacingIn: 4,
    shrinkage: '3–5%',
    isMachineDryable: false,
    isStiffWhenDense: false,
    character: 'The wool adds warmth and shows the quilting; the cotton adds drape.',
  },
  heavyCotton: {
    fiber: 'cotton with scrim',
    loft: 'Medium',
    maxSpacingIn: 8,
    shrinkage: 'about 3%',
    isMachineDryable: true,
    isStiffWhenDense: true,
    character: 'A thicker cotton on a fine mesh, it has weight, body and warmth.',
  },
  heavyPolyester: {
    fiber: 'needled polyester',
    loft: 'Medium',
    maxSpacingIn: 8,
    shrinkage: 'little or none',
    isMachineDryable: true,
    isStiffWhenDense: true,
    character: 'Dense rather than puffy, it is warm and keeps its shape.',
  },
  wool: {
    fiber: 'washable wool',
    loft: 'High',
    maxSpacingIn: 4,
    shrinkage: 'up to 3%',
    isMachineDryable: false,
    isStiffWhenDense: false,
    character: 'It is very warm for its weight, breathes, and makes the quilting stand out.',
  },
  loftyPolyester: {
    fiber: 'bonded polyester',
    loft: 'High',
    maxSpacingIn: 4,
    shrinkage: 'little or none',
    isMachineDryable: true,
    isStiffWhenDense: true,
    character: 'It is warm, puffy and cheaper than wool, but breathes less.',
  },
};

/** Keys of BATTING_TYPES for each use and warmth, best first. */
export const BATTING_PREFERENCES = {
  wall: {
    light: ['scrimCotton', 'thinPolyester'],
    medium: ['scrimCotton', 'cottonPolyester', 'thinPolyester'],
    warm: ['heavyCotton', 'heavyPolyester'],
  },
  bed: {
    light: ['cotton', 'scrimCotton', 'thinPolyester'],
    medium: ['cottonPolyester', 'cottonWool', 'scrimCotton', 'heavyCotton'],
    warm: ['wool', 'loftyPolyester', 'cottonWool', 'heavyCotton', 'heavyPolyester'],
  },
  baby: {
    light: ['cotton', 'scrimCotton', 'thinPolyester'],
    medium: ['cottonPolyester', 'cotton', 'scrimCotton', 'thinPolyester'],
    warm: ['cottonPolyester', 'thinPolyester', 'scrimCotton'],
  },
};
