import { Chip, ChipRow } from '../../components/Chip.jsx';
import { LabeledControl } from '../../components/fields/FieldFrame.jsx';
import { useProjects } from '../../hooks/useRecords.js';

/** A chip for each project that is unfinished or in `projectIds`. `onChange` receives `(projectId, isLinked)`. */
export function ProjectLinks({ projectIds, onChange }) {
  const projects = useProjects().filter(({ id, status }) => status !== 'finished' || projectIds.includes(id));
  if (projects.length === 0) return null;
  return (
    <LabeledControl label="Meant for">
      <ChipRow>
        {projects.map(({ id, name }) => {
          const isLinked = projectIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={isLinked ? 'check' : 'plus'}
              label={name}
              isSelected={isLinked}
              onPress={() => onChange(id, !isLinked)}
            />
          );
        })}
      </ChipRow>
    </LabeledControl>
  );
}
