import { askGuide } from '../support/askGuide.js';
import { QUESTION_SET_1 } from './questionSet1.js';
import { QUESTION_SET_2 } from './questionSet2.js';
import { QUESTION_SET_3 } from './questionSet3.js';
import { QUESTION_SET_4 } from './questionSet4.js';
import { QUESTION_SET_5 } from './questionSet5.js';
import { QUESTION_SET_6 } from './questionSet6.js';
import { QUESTION_SET_7 } from './questionSet7.js';
import { QUESTION_SET_8 } from './questionSet8.js';
import { QUESTION_SET_9 } from './questionSet9.js';
import { QUESTION_SET_10 } from './questionSet10.js';
import { QUESTION_SET_11 } from './questionSet11.js';
import { QUESTION_SET_12 } from './questionSet12.js';
import { QUESTION_SET_13 } from './questionSet13.js';
import { QUESTION_SET_14 } from './questionSet14.js';
import { QUESTION_SET_15 } from './questionSet15.js';
import { QUESTION_SET_16 } from './questionSet16.js';
import { QUESTION_SET_17 } from './questionSet17.js';
import { QUESTION_SET_18 } from './questionSet18.js';

test.each([
  ...QUESTION_SET_1,
  ...QUESTION_SET_2,
  ...QUESTION_SET_3,
  ...QUESTION_SET_4,
  ...QUESTION_SET_5,
  ...QUESTION_SET_6,
  ...QUESTION_SET_7,
  ...QUESTION_SET_8,
  ...QUESTION_SET_9,
  ...QUESTION_SET_10,
  ...QUESTION_SET_11,
  ...QUESTION_SET_12,
  ...QUESTION_SET_13,
  ...QUESTION_SET_14,
  ...QUESTION_SET_15,
  ...QUESTION_SET_16,
  ...QUESTION_SET_17,
  ...QUESTION_SET_18,
])('the built-in guide answers %j', async (questions, checkReply) => {
  checkReply(await askGuide(questions));
});
