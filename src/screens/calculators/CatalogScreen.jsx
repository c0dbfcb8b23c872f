import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { QuiltBlock } from '../../components/drawing/QuiltBlock.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/fields/SearchField.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { Section } from '../../components/Section.jsx';
import { COLORWAYS, SPACING } from '../../constants/theme.js';
import { CALCULATOR_GROUPS } from '../../utils/calculators/index.js';
import { searchCalculators } from '../../utils/calculators/searchCalculators.js';

const GROUP_COLORWAYS = [
  COLORWAYS.indigo,
  COLORWAYS.madder,
  COLORWAYS.orchard,
  COLORWAYS.sage,
  COLORWAYS.gold,
  COLORWAYS.sunrise,
];

function findGroups(query) {
  const matches = searchCalculators(query);
  return CALCULATOR_GROUPS.map((title, index) => ({
    title,
    colors: GROUP_COLORWAYS[index % GROUP_COLORWAYS.length],
    calculators: matches.filter(calculator => calculator.group === title),
  })).filter(group => group.calculators.length > 0);
}

const CalculatorList = memoizeControl(function CalculatorList({ query, onSelect, onClearQuery }) {
  const renderGroup = ({ item: group }) => (
    <View style={styles.group}>
      <Section title={group.title}>
        <ListCard>
          {group.calculators.map(({ key, title, summary, motif }) => (
            <ListRow
              key={key}
              title={title}
              subtitle={summary}
              picture={<QuiltBlock motif={motif} colors={group.colors} size={36} />}
              onPress={() => onSelect(key)}
            />
          ))}
        </ListCard>
      </Section>
    </View>
  );

  return (
    <ScreenList
      data={findGroups(query)}
      keyExtractor={group => group.title}
      renderItem={renderGroup}
      ListEmptyComponent={
        <EmptyState
          mood="thinking"
          title="No calculator by that name"
          message="Try a word like backing, binding or HST."
          actions={[{ label: 'Show all', variant: 'outline', onPress: onClearQuery }]}
        />
      }
    />
  );
});

/** Route parameters: `projectId`, which is passed on to the chosen calculator. */
export function CatalogScreen({ navigation, route }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen title="Calculators" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Search calculators" value={query} onChange={setQuery} />
      </View>
      <CalculatorList
        query={deferredQuery}
        onSelect={calculatorKey => navigation.navigate('Calculator', { ...route.params, calculatorKey })}
        onClearQuery={() => setQuery('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  group: { paddingBottom: SPACING.md },
});
