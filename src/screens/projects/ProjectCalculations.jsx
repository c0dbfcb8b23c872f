import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { useProjectRecords } from '../../hooks/useRecords.js';

export function ProjectCalculations({ projectId }) {
  const navigation = useNavigation();
  const calculations = useProjectRecords('calculations', projectId);
  return (
    <Section title="Calculations">
      <ListCard>
        {calculations.map(({ id, label, results, calculatorKey }) => (
          <ListRow
            key={id}
            title={`${label}: ${results.headline}`}
            subtitle={results.detail}
            onPress={() => navigation.navigate('Calculator', { calculatorKey, calculationId: id })}
          />
        ))}
        <ListRow
          icon="plus"
          color="primary"
          title="Add a calculation"
          trailing={null}
          onPress={() => navigation.navigate('Calculators', { projectId })}
        />
      </ListCard>
    </Section>
  );
}
