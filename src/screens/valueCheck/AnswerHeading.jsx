import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Heading } from '../../components/Text.jsx';

/** The leading answer. A screen reader announces it whenever it changes. */
export function AnswerHeading({ text }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Heading testID="answer">{text}</Heading>;
}
