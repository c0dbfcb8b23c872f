export const MAX_PIN_COUNT = 12;

/** A whole photo with a lower spread score blends. */
export const CONTRAST_SCORE = 35;

/** The side of the square that a pin samples, as a fraction of the photo's short edge. */
export const PATCH_SIZES = {
  small: { label: 'Small', fraction: 0.09 },
  medium: { label: 'Medium', fraction: 0.24 },
  large: { label: 'Large', fraction: 0.4 },
};
