import { describeCutPlan, formatPieceCount, fitPieces, searchStripLayout } from '../cutting/index.js';
import { formatCount, isAtMost } from '../measure/index.js';
import { allocateSupply } from '../shopping/allocateSupply.js';
import { getOpenDemand } from '../shopping/coverage.js';
import { planPurchase } from '../shopping/planPurchase.js';
import { splitPiecesByUses } from '../shopping/subtractUses.js';
import { getTrimmedSize } from '../shopping/supply.js';
import { formatCutCount, isPrecut } from '../stash/fabricAmount.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { assignPieceLetters } from './pieceLetters.js';
import { BINDING_ROLE } from './planEntries.js';
import { hasOneWayFabric } from './planFabrics.js';

/*
 * A source is fabric that some of a supply's pieces are cut from: `{ origin, cutType, lengthIn, need, layouts? }`.
 * Without `layouts` (see fitPieces), all of `need` is cut from one length.
 */

function createPurchaseSource(item, measure) {
  const { need } = getOpenDemand(item);
  const purchase = planPurchase(item, measure);
  const { cutType, quantity } = purchase;
  const { widthIn, lengthIn } = getTrimmedSize(purchase);
  const source = { origin: 'that you buy', cutType, lengthIn, need };
  if (!isPrecut(cutType)) return source;
  const cuts = [{ widthIn, lengthIn, count: quantity }];
  const { layouts } = fitPieces({ pieces: need.pieces, cuts, directional: need.directional });
  return { ...source, layouts };
}

/** A fabric that was chosen for the item on the list, and not in the plan, is named. */
function describeOrigin(stashFabric, supply) {
  if (!stashFabric) return 'that you bought';
  return stashFabric.id === supply.fabric.key ? 'in your stash' : `of ${stashFabric.name} in your stash`;
}

/** A use stores no layouts, because the same need and supply always give the same ones. */
function restoreLayouts({ need, supply }, measure) {
  const { layouts } = allocateSupply({ demand: { need }, supply, settings: measure });
  return { need, supply, layouts };
}

function createAllocationSource({ supply, need, layouts }, origin) {
  return { origin, cutType: supply.cutType, lengthIn: getTrimmedSize(supply).lengthIn, need, layouts };
}

function listUsedSources({ uses }, measure) {
  return uses
    .flatMap(use => use.allocations)
    .map(allocation => createAllocationSource(restoreLayouts(allocation, measure), 'that you used'));
}

function listUncutSources(supply, measure) {
  const { item } = supply;
  const ownedSources = item.allocations.map(allocation =>
    createAllocationSource(allocation, describeOrigin(allocation.fabric, supply)),
  );
  const purchaseSources = item.status === 'to_buy' ? [createPurchaseSource(item, measure)] : [];
  return [...ownedSources, ...purchaseSources];
}

const formatCopies = (count, cutType) =>
  cutType === 'yardage' ? formatCount(count, 'length') : formatCutCount(count, cutType);

function getSectionTitle({ origin, cutType, lengthIn }, { copyCount, sheet }, layoutIndex, measure) {
  if (cutType === 'yardage' && copyCount === 1) return `From the yardage ${origin}`;
  const copies = formatCopies(copyCount, cutType);
  if (!sheet) return `From ${copies} ${origin}`;
  const prefix = copyCount > 1 ? 'each of ' : '';
  if (!isAtMost(lengthIn, sheet.lengthIn))
    return `From the ${measure.formatLength(sheet.lengthIn)} left of ${prefix}${copies} ${origin}`;
  return `From ${prefix}${layoutIndex > 0 ? copies.replace(' ', ' more ') : copies} ${origin}`;
}

function* planWholeLength(need, supply) {
  const { pieces, fabricWidthIn: usableWidthIn, directional } = need;
  const isPlanned = need === supply.item.need && supply.cutPlan;
  const plan = isPlanned ? supply.cutPlan : yield* searchStripLayout({ pieces, usableWidthIn, directional });
  return plan.error ? [] : [{ plan, copyCount: 1, sheet: null }];
}

/** Such as "7 from each of 2 fat quarters and 2 from 1 more". */
function describeStripSources(stripCounts, cutType) {
  const phrases = Array.from(new Set(stripCounts), (stripCount, index) => {
    const copyCount = stripCounts.filter(count => count === stripCount).length;
    const copies = index === 0 ? formatCopies(copyCount, cutType) : `${copyCount} more`;
    return `${stripCount} from ${copyCount > 1 ? 'each of ' : ''}${copies}`;
  });
  return joinPhrases(phrases);
}

/** The plan of a layout, with the letters and the source note that describeCutPlan shows. */
function annotatePlan({ plan, stripCounts = [] }, cutType, getLetter) {
  const sourceNote = stripCounts.length > 1 ? describeStripSources(stripCounts, cutType) : null;
  return {
    ...plan,
    pieces: plan.pieces.map(piece => ({ ...piece, letter: getLetter(piece) })),
    runs: plan.runs.map(run => ({ ...run, sourceNote })),
  };
}

/** A key omits the pieces' letters, which change when another fabric gains or loses a piece. */
function createSteps(texts, keyPrefix) {
  return texts.map((text, index) => ({
    key: `${keyPrefix}:${index}:${text.replace(/ \([A-Z]+\)/g, '')}`,
    text,
  }));
}

/** Replaces the steps of an earlier design with the pieces that they supply for the current one. */
function listReuseSections({ key, item }, getLetter, measure) {
  const texts = splitPiecesByUses(item.need.pieces, item.uses).reusedPieces.map(
    piece =>
      `Set aside ${formatPieceCount(piece, piece.count, measure)} (${getLetter(piece)}), trimming any that are larger.`,
  );
  if (texts.length === 0) return [];
  return [
    {
      title: 'From the pieces that you already cut',
      diagram: null,
      legend: [],
      steps: createSteps(texts, `${key}:reused`),
    },
  ];
}

function* listSections(supply, getLetter, measure) {
  const areUsesCurrent = supply.item.uses.every(use =>
    use.need.pieces.every(piece => getLetter(piece) !== null),
  );
  const usedSources = areUsesCurrent ? listUsedSources(supply.item, measure) : [];
  const sections = areUsesCurrent ? [] : listReuseSections(supply, getLetter, measure);
  for (const source of [...usedSources, ...listUncutSources(supply, measure)]) {
    const layouts = source.layouts ?? (yield* planWholeLength(source.need, supply));
    for (const [layoutIndex, layout] of layouts.entries()) {
      const { diagram, legend, steps } = describeCutPlan(
        annotatePlan(layout, source.cutType, getLetter),
        measure,
      );
      const keyPrefix = [supply.key, sections.length, layout.copyCount].join(':');
      sections.push({
        title: getSectionTitle(source, layout, layoutIndex, measure),
        diagram,
        legend,
        steps: createSteps(
          steps.map(step => step.text),
          keyPrefix,
        ),
      });
      yield;
    }
  }
  return sections;
}

/** The binding comes first when it shares a stash fabric with the top, whose steps use what it leaves. */
function listSuppliesToCut(supplies) {
  const binding = supplies.find(supply => supply.key === BINDING_ROLE);
  const topSupplies = supplies.filter(supply => supply.fabric && supply !== binding);
  const listFabricIds = ({ item }) => item.reservations.map(({ fabricId }) => fabricId);
  const isShared = topSupplies.flatMap(listFabricIds).some(id => listFabricIds(binding).includes(id));
  return isShared ? [binding, ...topSupplies] : [...topSupplies, binding];
}

/**
 * A sliced task that returns those of `supplies` that are cut into pieces, each with `sections` of
 * `{ title, diagram, legend, steps }`: first for the fabric that is owned, then for what is still to buy.
 * A section of pieces that are already cut has a null `diagram`.
 */
export function* createCuttingGuide(quilt, supplies, measure) {
  const { getLetter, bindingLetter } = assignPieceLetters(quilt, measure);
  const guide = [];
  for (const supply of listSuppliesToCut(supplies)) {
    const getSupplyLetter = piece =>
      supply.key === BINDING_ROLE ? bindingLetter : getLetter(supply.key, piece);
    guide.push({ ...supply, sections: yield* listSections(supply, getSupplyLetter, measure) });
  }
  return guide;
}

export function describeCuttingRules(quilt, { seamAllowanceIn, formatLength }) {
  return [
    `Sizes include ${formatLength(seamAllowanceIn)} seam allowances.`,
    'Cut strips across the width of the fabric, or along the long side of a fat quarter.',
    hasOneWayFabric(quilt) && 'On a one-way print, the first size of a rectangle runs across the fabric.',
    quilt.design.borderWidthsIn.length > 0 &&
      'Cut the borders to length only once you have measured your sewn top.',
    'Label the pieces with their letters.',
  ]
    .filter(Boolean)
    .join(' ');
}
