import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Diagram } from '../../components/drawing/Diagram.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { memoizeControl } from '../../components/memoizeControl.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { BUYING_UNIT } from '../../constants/units.js';
import { CURRENCIES } from '../../utils/calculators/longarmCost.js';
import { formatMoney } from '../../utils/fields/money.js';
import { createSeamDiagram } from '../../utils/finishing/backing/diagrams.js';
import { describeTightOverhang, getLayoutTitle } from '../../utils/finishing/backing/wording.js';
import { compareBacks, getPriceUnits } from '../../utils/finishing/compareBacks.js';
import { PRICE_FIELDS } from '../../utils/finishing/fields.js';
import { formatCount } from '../../utils/measure/index.js';
import { OptionCard } from './OptionCard.jsx';

const THUMBNAIL_SIZE = 44;

function describeOption(layout, measure) {
  const parts = [
    layout.type === 'wide' ? 'Wide-back' : `${measure.formatLength(layout.fabricWidthIn)} fabric`,
    layout.seamLines.length === 0 ? 'no seam' : formatCount(layout.seamLines.length, 'seam'),
    layout.method === 'tight' && `overhang ${describeTightOverhang(layout, measure)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

const Thumbnail = memo(function Thumbnail({ layout }) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Diagram diagram={createSeamDiagram(layout)} maxHeight={THUMBNAIL_SIZE} maxWidth={THUMBNAIL_SIZE} />
    </View>
  );
});

const BackOption = memoizeControl(function BackOption({ layout, purchaseIn, measure, ...cardProps }) {
  return (
    <OptionCard
      picture={<Thumbnail layout={layout} />}
      title={getLayoutTitle(layout)}
      subtitle={describeOption(layout, measure)}
      figure={measure.formatPurchase(purchaseIn)}
      {...cardProps}
    />
  );
});

/** Every back that works, with its yardage and cost. Tapping one chooses it. */
export function BackOptions({ form, deferredInputs, calculatedLayout }) {
  const { inputs, measure } = form;
  const priceUnits = getPriceUnits(inputs, measure);
  const priceFields = PRICE_FIELDS.map(field => ({ ...field, suffix: `per ${BUYING_UNIT[priceUnits]}` }));
  const hasValidPrices = !form.getErrors(PRICE_FIELDS);
  const options = useMemo(() => compareBacks(deferredInputs, measure), [deferredInputs, measure]);
  // A tapped option is selected before `calculatedLayout` catches up.
  const chosenLayout =
    options.find(({ layout }) => layout.type === inputs.type && layout.method === inputs.layout)?.layout ??
    calculatedLayout;

  return (
    <Section title="Ways to make the back">
      <View role="radiogroup" aria-label="Ways to make the back" style={styles.options}>
        {options.map(({ layout, purchaseIn, costCents, isCheapest }) => (
          <BackOption
            key={`${layout.type} ${layout.method}`}
            layout={layout}
            purchaseIn={purchaseIn}
            measure={measure}
            badge={hasValidPrices && isCheapest ? 'Lowest cost' : null}
            figureCaption={
              hasValidPrices && costCents !== null
                ? formatMoney(costCents, CURRENCIES[inputs.currency].symbol)
                : null
            }
            isSelected={layout.type === chosenLayout.type && layout.method === chosenLayout.method}
            onPress={() => form.setValues({ type: layout.type, layout: layout.method })}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        Add prices to compare what each way costs.
      </Text>
      <DeclaredFields
        {...form.getFieldProps(priceFields)}
        onChange={(name, value) => form.setValues({ [name]: value, priceUnits })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm }, thumbnail: { width: THUMBNAIL_SIZE } });
