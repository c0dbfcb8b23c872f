import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { FabricRow } from '../../components/stash/FabricRow.jsx';
import { useDeferredFabrics } from '../../hooks/useFabrics.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { getOpenDemand, listChosenFabricIds } from '../../utils/shopping/coverage.js';
import { formatItemAmount } from '../../utils/shopping/describeItems.js';
import { describePieces } from '../../utils/shopping/describeMatch.js';
import { releaseFabric } from '../../utils/shopping/itemChanges.js';
import { formatReservedAmount } from '../../utils/stash/fabricAmount.js';
import { MatchList } from './MatchList.jsx';
import { MissingItemScreen } from './MissingItemScreen.jsx';

const MET_HEADLINES = { covered: 'Covered', bought: 'Bought' };

function ReservedFabricRow({ item, reservation }) {
  const measure = useMeasure();
  const { isLargeText } = useLayout();
  const runTransaction = useTransaction();
  const fabric = useRecord('fabrics', reservation.fabricId);
  if (!fabric) return null;
  const releaseButton = listChosenFabricIds(item).includes(fabric.id) && (
    <Button
      variant="text"
      label="Put back"
      aria-label={`Put back ${fabric.name}`}
      onPress={() => runTransaction(transaction => releaseFabric(transaction, item.id, fabric.id))}
    />
  );
  return (
    <>
      <FabricRow
        fabric={fabric}
        subtitle={`${formatReservedAmount(fabric, [reservation], measure)} reserved`}
        trailing={!isLargeText && releaseButton}
      />
      {isLargeText && releaseButton}
    </>
  );
}

function CoverageSummary({ item }) {
  const measure = useMeasure();
  const pieces = describePieces(getOpenDemand(item).need, measure);
  return (
    <>
      <AnswerCard
        headline={
          MET_HEADLINES[item.status] ??
          `${formatItemAmount(item, measure)} to ${item.shortfall ? 'go' : 'find'}`
        }
        detail={[item.description, pieces].filter(Boolean).join(' · ')}
      />
      {item.reservations.length > 0 && (
        <ListCard>
          {item.reservations.map(reservation => (
            <ReservedFabricRow key={reservation.fabricId} item={item} reservation={reservation} />
          ))}
        </ListCard>
      )}
      {item.status === 'covered' && (
        <PerleNote>Nothing to buy. I’ve set it aside, so no other quilt counts on it.</PerleNote>
      )}
    </>
  );
}

/** Route parameters: `itemId`. */
export function CheckStashScreen({ navigation, route }) {
  const item = useRecord('shoppingItems', route.params?.itemId);
  const fabrics = useDeferredFabrics();
  if (!item) return <MissingItemScreen />;

  const isMatching = fabrics !== null && item.status === 'to_buy';
  const doneAction = {
    label: item.status === 'to_buy' ? 'Buy only the rest' : 'Back to the list',
    onPress: () => navigation.popTo('ShoppingList', undefined, { merge: true }),
  };
  return (
    <Screen
      title="Check stash"
      isScrollable={!isMatching}
      footerActions={item.reservations.length > 0 ? [doneAction] : []}
    >
      {!fabrics && <LoadingState label="Opening your stash" />}
      {isMatching && (
        <MatchList
          key={item.reservations.length}
          item={item}
          fabrics={fabrics}
          header={<CoverageSummary item={item} />}
        />
      )}
      {fabrics && !isMatching && <CoverageSummary item={item} />}
    </Screen>
  );
}
