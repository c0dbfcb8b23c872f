import { PROJECT_STATUS_LABELS } from '../../constants/projects.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { ListCard } from '../Card.jsx';
import { ListRow } from '../ListRow.jsx';
import { ProjectThumbnail } from './ProjectThumbnail.jsx';

export function ProjectCard({ project, onPress }) {
  const { formatSize } = useMeasure();
  return (
    <ListCard>
      <ListRow
        title={project.name}
        subtitle={`${formatSize(project.finishedWidthIn, project.finishedLengthIn)} · ${PROJECT_STATUS_LABELS[project.status]}`}
        picture={<ProjectThumbnail project={project} size={60} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
