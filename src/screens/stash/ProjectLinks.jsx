import { Chip, ChipRow } from '../../components/Chip.jsx';
import { LabeledControl } from '../../components/fields/FieldFrame.jsx';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { useProjects } from '../../hooks/useRecords.js';

const MAX_SUGGESTED_PROJECTS = 6;

/** Chips for the latest unfinished projects and those in `projectIds`. `onChange` receives `(projectId, isLinked)`. */
export const ProjectLinks = memoizeControl(function ProjectLinks({ projectIds, onChange }) {
  const allProjects = useProjects();
  const suggested = allProjects
    .filter(({ status }) => status !== 'finished')
    .slice(0, MAX_SUGGESTED_PROJECTS);
  const projects = allProjects.filter(
    project => suggested.includes(project) || projectIds.includes(project.id),
  );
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
});
