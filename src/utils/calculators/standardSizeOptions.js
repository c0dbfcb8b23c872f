import { REGION_LABELS } from '../../constants/standardSizes.js';

const SYNONYMS = {
  us_twin_xl: ['dorm', 'extra long twin'],
  us_full: ['double'],
  us_california_king: ['cal king'],
};

/** The option of a choice or preset field for an entry of STANDARD_SIZES. */
export function createStandardSizeOption({ key, region, name }) {
  return {
    value: key,
    label: `${REGION_LABELS[region]} ${name}`,
    shortLabel: name,
    group: REGION_LABELS[region],
    keywords: [name, ...(SYNONYMS[key] ?? [])],
  };
}
