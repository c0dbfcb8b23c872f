import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { ProjectCard } from '../../components/projects/ProjectCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { SPACING } from '../../constants/theme.js';
import { useProjects } from '../../hooks/useRecords.js';

export function ProjectsScreen({ navigation }) {
  const projects = useProjects();
  return (
    <Screen
      title="Projects"
      isScrollable={projects.length === 0}
      footerActions={[
        { icon: 'plus', label: 'New project', onPress: () => navigation.navigate('ProjectEditor') },
      ]}
    >
      {projects.length === 0 ? (
        <EmptyState
          title="No projects yet"
          message="A project keeps one quilt’s size, fabrics and figures together."
        />
      ) : (
        <ScreenList
          data={projects}
          keyExtractor={project => project.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ProjectCard
                project={item}
                onPress={() => navigation.navigate('Project', { projectId: item.id })}
              />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
