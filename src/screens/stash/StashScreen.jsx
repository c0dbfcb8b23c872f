import { useState } from 'react';
import { StitchedRows } from '../../components/Card.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { EmptyState, LoadingState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useFabrics } from '../../hooks/useFabrics.js';
import { StashBrowser } from './StashBrowser.jsx';

const MENU_ENTRIES = [
  {
    route: 'StashCsv',
    icon: 'file-table-outline',
    title: 'Import or export',
    subtitle: 'Your stash as a spreadsheet',
  },
  {
    route: 'Backup',
    icon: 'archive-outline',
    title: 'Back up or restore',
    subtitle: 'Everything, with photos',
  },
];

function StashMenu({ onNavigate, onDismiss }) {
  return (
    <Dialog
      title="Keep your stash safe"
      onDismiss={onDismiss}
      actions={[{ label: 'Close', onPress: onDismiss }]}
    >
      <StitchedRows>
        {MENU_ENTRIES.map(({ route, ...row }) => (
          <ListRow key={route} {...row} onPress={() => onNavigate(route)} />
        ))}
      </StitchedRows>
    </Dialog>
  );
}

/** Route parameters: optionally `projectId` to filter by, and `view`, which is 'gray' to start in gray. */
export function StashScreen({ navigation, route }) {
  const fabrics = useFabrics();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasFabrics = fabrics?.length > 0;

  function openRoute(route) {
    setIsMenuOpen(false);
    navigation.navigate(route);
  }

  return (
    <Screen
      title="Stash"
      isScrollable={!hasFabrics}
      headerActions={[{ icon: 'dots-vertical', label: 'Stash menu', onPress: () => setIsMenuOpen(true) }]}
    >
      {!fabrics && <LoadingState label="Opening your stash" />}
      {fabrics?.length === 0 && (
        <EmptyState
          title="Your shelves, in your pocket"
          message="Add the fabric you own, and I’ll tell you before you buy it twice."
          actions={[
            { icon: 'plus', label: 'Add fabric', onPress: () => openRoute('FabricEditor') },
            { variant: 'text', label: 'Import a spreadsheet', onPress: () => openRoute('StashCsv') },
          ]}
        />
      )}
      {hasFabrics && (
        <StashBrowser
          fabrics={fabrics}
          initialProjectId={route.params?.projectId}
          isInitiallyGray={route.params?.view === 'gray'}
        />
      )}
      {isMenuOpen && <StashMenu onNavigate={openRoute} onDismiss={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
