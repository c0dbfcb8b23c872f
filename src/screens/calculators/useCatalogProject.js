import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { yieldToEventLoop } from '../../utils/async/timing.js';

/** Gives `projectId` to the catalog under this screen, so that the next calculator opens on the same project. */
export function useCatalogProject(projectId) {
  const navigation = useNavigation();
  useEffect(() => {
    const { routes, index } = navigation.getState();
    const catalogRoute = routes[index - 1];
    if (catalogRoute?.name !== 'Calculators' || (catalogRoute.params?.projectId ?? null) === projectId)
      return;
    const action = {
      ...CommonActions.setParams({ projectId: projectId ?? undefined }),
      source: catalogRoute.key,
    };
    // The navigator renders again, which must not delay the tap that changed the project.
    yieldToEventLoop().then(() => navigation.dispatch(action));
  }, [navigation, projectId]);
}
