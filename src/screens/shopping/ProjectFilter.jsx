import { useRef } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { ChipScroller, FilterChip } from '../../components/stash/FilterChip.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';

/** More projects than this are quicker to find in a searchable dialog than in a row. */
const MAX_CHIP_COUNT = 8;
const MAX_CHIP_WIDTH = 210;

/** The selected chip is scrolled inside the page margins. */
function ProjectChips({ projects, value, onChange }) {
  const { contentWidth, fontScale } = useLayout();
  const scrollerRef = useRef(null);
  const layoutsByIdRef = useRef(new Map());

  function scrollToChip(id, animated) {
    const layout = layoutsByIdRef.current.get(id);
    if (!layout) return;
    const x = Math.max(0, layout.x + layout.width - SPACING.lg - contentWidth);
    scrollerRef.current?.scrollTo({ x, animated });
  }

  function recordLayout(id, layout) {
    layoutsByIdRef.current.set(id, layout);
    if (id === value) scrollToChip(id, false);
  }

  function selectProject(id) {
    scrollToChip(id, true);
    onChange(id);
  }

  return (
    <ChipScroller ref={scrollerRef} role="radiogroup" aria-label="Project">
      {[{ id: null, name: 'Everything' }, ...projects].map(({ id, name }) => (
        <View
          key={String(id)}
          style={{ maxWidth: Math.min(contentWidth, MAX_CHIP_WIDTH * fontScale) }}
          onLayout={event => recordLayout(id, event.nativeEvent.layout)}
        >
          <Chip
            role="radio"
            label={name}
            numberOfLines={1}
            isSelected={id === value}
            onPress={() => selectProject(id)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}

/** Selects one of `projects`, or null for all. */
export function ProjectFilter({ projects, ...selection }) {
  if (projects.length <= MAX_CHIP_COUNT) return <ProjectChips projects={projects} {...selection} />;
  const options = projects.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChipRow>
      <FilterChip label="Project" options={options} {...selection} />
    </ChipRow>
  );
}
