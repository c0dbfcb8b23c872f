import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { HeroCard } from '../Card.jsx';
import { Text } from '../Text.jsx';

const MAX_SHORT_HEADLINE_LENGTH = 15;

export const AnswerCard = memo(function AnswerCard({ headline, detail, testID = 'answer' }) {
  const { isLargeText } = useLayout();
  const variant = headline.length > MAX_SHORT_HEADLINE_LENGTH ? 'display' : 'answer';
  return (
    <HeroCard accessible role="status" aria-live="polite" testID={testID}>
      <Text variant={isLargeText ? 'title' : variant} color="onHero">
        {headline}
      </Text>
      {detail ? <Text color="onHero">{detail}</Text> : null}
    </HeroCard>
  );
});
