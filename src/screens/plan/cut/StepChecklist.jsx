import { StitchedRows } from '../../../components/Card.jsx';
import { CheckRow } from '../../../components/fields/CheckRow.jsx';
import { Text } from '../../../components/Text.jsx';

/** Each step is `{ key, text, detail? }`. Calls `onChange(key, isCompleted)`. */
export function StepChecklist({ steps, completedKeys, onChange }) {
  return (
    <StitchedRows>
      {steps.map(({ key, text, detail }, index) => {
        const isCompleted = completedKeys.includes(key);
        return (
          <CheckRow key={index} isChecked={isCompleted} onChange={isChecked => onChange(key, isChecked)}>
            <Text variant={detail ? 'strong' : 'body'} color={isCompleted ? 'textMuted' : 'text'}>
              {text}
            </Text>
            {detail ? (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            ) : null}
          </CheckRow>
        );
      })}
    </StitchedRows>
  );
}
