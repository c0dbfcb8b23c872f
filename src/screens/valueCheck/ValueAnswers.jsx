import { Card } from '../../components/Card.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { comparePins } from '../../utils/value/comparePins.js';
import { PairList } from './PairList.jsx';
import { PinRanking } from './PinRanking.jsx';
import { WholePhotoCard } from './WholePhotoCard.jsx';

const MOOD_BY_RELATION = { blends: 'happy', subtle: 'thinking', contrasts: 'cheering' };

/** With two or more pins their answer leads; until then, the whole photo's does. */
export function ValueAnswers({ check, ...rankingProps }) {
  if (!check.verdict) {
    return (
      <Card>
        <LoadingState label="Measuring the values…" />
      </Card>
    );
  }

  const comparison = comparePins(check.pins);
  if (!comparison) {
    return (
      <>
        <WholePhotoCard check={check} isLeading />
        {check.pins.length > 0 && (
          <PinRanking headline="Now pin a second fabric" check={check} {...rankingProps} />
        )}
        <PerleNote>
          A busy print or a white table can fool that score. Pin two or more fabrics and I’ll tell you which
          ones blend.
        </PerleNote>
      </>
    );
  }

  return (
    <>
      <PinRanking headline={comparison.headline} check={check} {...rankingProps} />
      <PerleNote mood={MOOD_BY_RELATION[comparison.relation]}>{comparison.advice}</PerleNote>
      <WholePhotoCard check={check} />
      <PairList pins={check.pins} />
    </>
  );
}
