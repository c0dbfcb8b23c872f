import { createTermSet } from './terms.js';

/** Words that are about quilting or the app wherever they appear. */
const QUILTING_WORDS = `
  app applique aurifil backing backstitch batik bernina bobbin cornerstone csv epp fabric fateighth fatquarter
  flannel fmq fpp frixion fusible hera hexie hst janome lof longarm lqs minky muslin ninepatch pantograph
  patchwork paywall perle piecewise piecing precut prewash qal qayg qst quilt quilter quilting rotary rst sashing
  scant scrim seam selvage sew shoppinglist sitd squareinsquare squint stash stipple stitch subcut thimble unquilted
  wallhanging wideback wip wof wst yardage`;

/** Words that are about quilting or the app unless the message names another subject: "baste a turkey". */
const AMBIGUOUS_WORDS = `
  background backup baste batting billing binding block calculator camera checklist connection contrast cotton grain internet jellyroll linen
  login loft metric needle neutral offline palette pdf photo pinwheel project refund ruler scrap starch strip stripe subscription thread
  trial triangle unfinished`;

export const TOPIC_WORDS = `${QUILTING_WORDS} ${AMBIGUOUS_WORDS}`;

/** Everyday subjects that share verbs and nouns with quilting. */
export const OTHER_SUBJECT_WORDS = `
  airline amazon bank baseball basketball bike bread calories car carpet chicken contract cricket crochet deck dentist
  dinner disney doctor egg facebook fence flight football furniture gmail golf guitar gym hair homework hotel
  hulu instagram insurance java javascript lawyer legal loan mortgage movie netflix nose passport pasta
  pizza plumbing python recipe restaurant roof router shoe soccer song spotify steak ticket tiktok tire toilet travel turkey tv
  twitter vaccine whatsapp`;

const QUILTING_TERMS = createTermSet(QUILTING_WORDS);
const TOPIC_TERMS = createTermSet(TOPIC_WORDS);
const OTHER_SUBJECT_TERMS = createTermSet(OTHER_SUBJECT_WORDS);

/** Returns whether `terms` include a quilting or app word, and whether they name another subject instead. */
export function readScope(terms) {
  const includesAny = termSet => terms.some(term => termSet.has(term));
  return {
    hasTopicWord: includesAny(TOPIC_TERMS),
    isOffTopic: includesAny(OTHER_SUBJECT_TERMS) && !includesAny(QUILTING_TERMS),
  };
}
