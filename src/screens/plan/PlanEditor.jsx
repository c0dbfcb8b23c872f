import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createOptions } from '../../utils/fields/options.js';
import { CutTab } from './cut/CutTab.jsx';
import { DesignTab } from './design/DesignTab.jsx';
import { PlanMenu } from './PlanMenu.jsx';
import { ShopTab } from './shop/ShopTab.jsx';
import { SuppliesPage } from './SuppliesPage.jsx';
import { usePlanActions } from './usePlanActions.js';
import { usePlanDesign } from './usePlanDesign.js';
import { usePlanSupplies } from './usePlanSupplies.js';
import { useQuilt } from './useQuilt.js';

const TAB_OPTIONS = createOptions({ design: 'Design', cut: 'Cut', shop: 'Shop' });

const PlanTabs = memo(function PlanTabs(props) {
  return (
    <View style={styles.tabs}>
      <SegmentedControl label="Step" options={TAB_OPTIONS} {...props} />
    </View>
  );
});

export const PlanEditor = memo(function PlanEditor({ projectId }) {
  const { design, editDesign, undoEdit, redoEdit, canUndo, canRedo, cancelSave } = usePlanDesign(projectId);
  const { isLargeText } = useLayout();
  const quilt = useQuilt(design);
  const [selectedTab, setSelectedTab] = useState('design');
  const [tool, setTool] = useState('block');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tab = useDeferredValue(selectedTab);
  const { plan, supplies, error } = usePlanSupplies(projectId, design, { isEnabled: tab !== 'design' });
  const { printPattern, confirmRemoval, listAction } = usePlanActions({
    projectId,
    quilt,
    plan,
    supplies,
    cancelSave,
  });

  // Large text leaves no room for a second row of buttons. The menu also prints.
  const printActions = isLargeText
    ? []
    : [{ label: 'Print pattern', variant: 'outline', onPress: printPattern }];
  const footerActions = { design: [], cut: printActions, shop: [...printActions, listAction] };
  const SuppliesTab = tab === 'cut' ? CutTab : ShopTab;

  return (
    <Screen
      title={isLargeText ? 'Plan' : 'Quilt plan'}
      isScrollable={false}
      headerActions={[
        { icon: 'undo', label: 'Undo', disabled: !canUndo, onPress: undoEdit },
        { icon: 'redo', label: 'Redo', disabled: !canRedo, onPress: redoEdit },
        { icon: 'dots-vertical', label: 'More', onPress: () => setIsMenuOpen(true) },
      ]}
      footerActions={error ? [] : footerActions[tab]}
    >
      <PlanTabs value={selectedTab} onChange={setSelectedTab} />
      {tab === 'design' ? (
        <DesignTab
          projectId={projectId}
          quilt={quilt}
          tool={tool}
          onToolChange={setTool}
          onEdit={editDesign}
        />
      ) : (
        <SuppliesPage key={tab} error={error} isLoading={!supplies}>
          <SuppliesTab projectId={projectId} quilt={quilt} supplies={supplies} onEdit={editDesign} />
        </SuppliesPage>
      )}
      {isMenuOpen && (
        <PlanMenu onPrint={printPattern} onRemove={confirmRemoval} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs } });
