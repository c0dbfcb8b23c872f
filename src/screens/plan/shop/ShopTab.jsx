import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListCard } from '../../../components/Card.jsx';
import { SwitchRow } from '../../../components/fields/SwitchRow.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { PerleNote } from '../../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../../components/results/AnswerCard.jsx';
import { Text } from '../../../components/Text.jsx';
import { useMeasure } from '../../../hooks/useSettings.js';
import { describeBuyingRules, summarizeSupplies } from '../../../utils/plan/describeSupplies.js';
import { joinPhrases } from '../../../utils/text/joinPhrases.js';
import { SupplyTable } from './SupplyTable.jsx';

export const ShopTab = memo(function ShopTab({ projectId, quilt, supplies, onEdit }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const deletedSupplies = supplies.filter(
    ({ fabric, item }) => fabric?.isDeleted && item.status === 'to_buy',
  );
  const deletedNames = Array.from(new Set(deletedSupplies.map(({ fabric }) => fabric.name)));
  return (
    <>
      <AnswerCard {...summarizeSupplies(supplies, quilt.design, measure)} />
      {deletedNames.length > 0 && (
        <PerleNote mood="thinking">
          {`Your stash no longer has ${joinPhrases(deletedNames)}, so I count that as fabric to buy.`}
        </PerleNote>
      )}
      <SwitchRow
        label="Buy fat quarters"
        hint="Wherever the pieces fit on them"
        value={quilt.design.buysFatQuarters}
        onChange={buysFatQuarters => onEdit({ buysFatQuarters })}
      />
      <SupplyTable supplies={supplies} />
      <Text variant="caption" color="textMuted">
        {describeBuyingRules(measure)} A one-way print can take more: mark it under Design, Fabrics.
      </Text>
      <ListCard>
        <ListRow
          icon="layers-outline"
          title="Finish Planner"
          subtitle="Choose a different back, binding or batting"
          onPress={() => navigation.navigate('FinishPlanner', { projectId })}
        />
      </ListCard>
    </>
  );
});
