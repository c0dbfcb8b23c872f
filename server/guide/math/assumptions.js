/** A size given only by a bed's name may not be the size of the user's quilt. */
function describeAssumedSize({ assignments, measure }) {
  const assignment = assignments.find(
    ({ slot, mention }) => mention.kind === 'bed' && slot.field.projectProperty,
  );
  if (!assignment) return null;
  const { name, sides } = assignment.mention;
  const size = measure.formatSize(sides[0].value, sides[1].value);
  return `I can’t see your quilt, so this is for a standard ${name}, ${size}. Tell me if yours differs.`;
}

/** A block of 12½ in is more often an unfinished 12 in block than a finished size. */
function describeAssumedSeams({ assignments, measure, values }) {
  const mention = assignments.find(({ slot }) => slot.path === 'blockIn')?.mention;
  const finishedIn = values.blockIn - 2 * measure.seamAllowanceIn;
  if (!mention || mention.seamState || mention.value !== values.blockIn || !Number.isInteger(finishedIn))
    return null;
  const [given, finished] = [values.blockIn, finishedIn].map(measure.formatLength);
  return `I’ve taken ${given} as the finished block. If that’s its size before it’s sewn in, say “${finished} blocks”.`;
}

/** "A jelly roll" is read as one of its strips, and "a charm pack" as one of its squares. */
function describeAssumedPrecut({ assignments }) {
  const mention = assignments.find(({ slot }) => slot.isFabric)?.mention;
  const namesPack = mention?.kind === 'precut' && /^(jellyroll|layercake|charm pack)/.test(mention.text);
  return namesPack && `This counts each ${mention.name}, not a whole pack.`;
}

function describeIgnoredMentions({ ignored }) {
  const texts = ignored.filter(({ kind }) => kind !== 'precut').map(({ text }) => `“${text}”`);
  return texts.length > 0 && `This is for one quilt of the size given, leaving out ${texts.join(' and ')}.`;
}

/** Returns a paragraph for each reading of `request` that the quilter may need to correct. */
export const listAssumptions = request =>
  [describeAssumedSize, describeAssumedSeams, describeAssumedPrecut, describeIgnoredMentions].flatMap(
    describe => describe(request) || [],
  );
