import { StitchedRows } from '../../../components/Card.jsx';
import { CheckRow } from '../../../components/fields/CheckRow.jsx';
import { Text } from '../../../components/Text.jsx';
import { SewnBlock } from './SewnBlock.jsx';

/** Each step is `{ key, text, detail?, tile? }`. A `tile` is drawn in the fabrics of `quilt`. Calls `onChange(key, isCompleted)`. */
export function StepChecklist({ steps, quilt, completedKeys, onChange }) {
  return (
    <StitchedRows>
      {steps.map(({ key, text, detail, tile }, index) => {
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
            {tile && <SewnBlock tile={tile} quilt={quilt} />}
          </CheckRow>
        );
      })}
    </StitchedRows>
  );
}
